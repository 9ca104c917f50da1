import { Directory, File, Paths } from "expo-file-system";
import { compressPhoto } from "./compressPhoto";

// Captures store photo ids rather than paths, because iOS moves the app's directory on an update.
const getDirectory = () => new Directory(Paths.document, "photos");
const getFile = (photoId) => new File(getDirectory(), `${photoId}.jpg`);

/** Holds the photos of the draft and of captures, until they are added or discarded. */
export const photoStorage = {
  /** Stores a compressed copy of the image at `uri`, and deletes the picker's copy in the cache. */
  async savePhoto(photoId, uri) {
    getDirectory().create({ idempotent: true });
    await new File(await compressPhoto(uri)).move(getFile(photoId));
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },

  getPhotoUri: async (photoId) => getFile(photoId).uri,

  /** Returns a value for `FormData.append`. */
  getUploadPart: async (photoId) => ({
    uri: getFile(photoId).uri,
    name: "page.jpg",
    type: "image/jpeg",
  }),

  async deletePhoto(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },

  async deleteAllPhotos() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
