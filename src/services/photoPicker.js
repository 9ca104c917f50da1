import * as ImagePicker from "expo-image-picker";

const getUris = (result) =>
  result.canceled ? [] : result.assets.map((asset) => asset.uri);

/** `takePhoto` and `pickPhotos` return the URIs of temporary files; none if the user cancels. */
export const photoPicker = {
  requestCameraPermission: async () =>
    (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: async () => getUris(await ImagePicker.launchCameraAsync()),

  // The system's photo picker needs no permission.
  pickPhotos: async (selectionLimit) =>
    getUris(
      await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
    ),
};
