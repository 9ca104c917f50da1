import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { MAX_CAPTURE_PHOTOS } from "../domain/limits";
import { addDraftPhoto } from "../store/draftActions";
import { getRemainingUses } from "../store/usageActions";
import { useApp } from "./useApp";

/** `setProblem` receives the code of what stopped the input, or null when it starts. */
export function usePhotoInput(setProblem) {
  const app = useApp();
  const navigation = useNavigation();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);

  async function addPhotos(getUris, replacedPhotoId) {
    const remainingCount =
      MAX_CAPTURE_PHOTOS - app.stores.capture.getState().draft.photoIds.length;
    if (getRemainingUses(app, "scan") <= 0)
      return navigation.navigate("Paywall", { feature: "scan" });
    if (remainingCount <= 0 && !replacedPhotoId)
      return setProblem("too_many_photos");

    setProblem(null);
    try {
      const uris = await getUris(remainingCount);
      setIsAddingPhotos(true);
      for (const uri of uris) await addDraftPhoto(app, uri, replacedPhotoId);
    } catch {
      setProblem("photo_unavailable");
    }
    setIsAddingPhotos(false);
  }

  async function takePhoto() {
    if (await app.services.photoPicker.requestCameraPermission())
      return app.services.photoPicker.takePhoto();
    setProblem("camera_denied");
    return [];
  }

  return {
    isAddingPhotos,
    scanPage: () => addPhotos(takePhoto),
    retakePhoto: (photoId) => addPhotos(takePhoto, photoId),
    pickPhotos: () => addPhotos(app.services.photoPicker.pickPhotos),
  };
}
