import { useState } from "react";
import { useApp, useAppStore } from "../../hooks/useApp";
import { removeDraftPhoto } from "../../store/draftActions";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { PhotoSheet } from "./PhotoSheet";
import { PhotoStrip } from "./PhotoStrip";

export function DraftPhotos({ isLoading, onRetake }) {
  const app = useApp();
  const photoIds = useAppStore("capture", (state) => state.draft.photoIds);
  const [openPhotoId, setOpenPhotoId] = useState(null);

  function runAndClose(action) {
    setOpenPhotoId(null);
    action(openPhotoId);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="trash-2"
        label="Remove"
        onPress={() => runAndClose((photoId) => removeDraftPhoto(app, photoId))}
      />
      <Button
        variant="secondary"
        icon="camera"
        label="Retake"
        onPress={() => runAndClose(onRetake)}
      />
    </ButtonRow>
  );

  return (
    <>
      <PhotoStrip
        photoIds={photoIds}
        isLoading={isLoading}
        onSelect={setOpenPhotoId}
      />
      {openPhotoId && (
        <PhotoSheet
          title={`Page ${photoIds.indexOf(openPhotoId) + 1}`}
          photoIds={[openPhotoId]}
          footer={footer}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}
