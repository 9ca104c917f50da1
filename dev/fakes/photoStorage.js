export function createFakePhotoStorage() {
  const photosById = new Map();
  return {
    photosById,
    savePhoto: async (photoId, uri) => photosById.set(photoId, uri),
    getPhotoUri: async (photoId) => photosById.get(photoId),
    getUploadPart: async (photoId) => new Blob([photosById.get(photoId)]),
    deletePhoto: async (photoId) => photosById.delete(photoId),
    deleteAllPhotos: async () => photosById.clear(),
  };
}
