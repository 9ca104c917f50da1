import { compressPhoto } from "../../src/services/compressPhoto";

const CACHE_NAME = "photos";

const getCacheKey = (photoId) => `/photos/${photoId}`;

async function readPhoto(photoId) {
  const response = await caches.match(getCacheKey(photoId));
  return response.blob();
}

/** Keeps photos in the browser's Cache Storage. */
export const photoStorage = {
  async savePhoto(photoId, uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(
      getCacheKey(photoId),
      await fetch(await compressPhoto(uri)),
    );
  },
  getPhotoUri: async (photoId) => URL.createObjectURL(await readPhoto(photoId)),
  getUploadPart: readPhoto,
  async deletePhoto(photoId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(photoId));
  },
  deleteAllPhotos: () => caches.delete(CACHE_NAME),
};
