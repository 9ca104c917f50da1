import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { compressPhoto } from "../compressPhoto";
import { photoPicker } from "../photoPicker";
import { photoStorage } from "../photoStorage";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file;
}

function mockImage(width, height) {
  const image = {
    width,
    height,
    release() {},
    saveAsync: async () => createCacheFile("compressed.jpg"),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

async function savePhoto(photoId) {
  mockImage(3000, 4000);
  await photoStorage.savePhoto(photoId, createCacheFile("original.heic").uri);
  return new File(await photoStorage.getPhotoUri(photoId));
}

test.each([
  [3000, 4000, 1500],
  [4000, 3000, 2000],
])(
  "a %i×%i photo is resized to the width %i",
  async (width, height, expectedWidth) => {
    const context = mockImage(width, height);

    await compressPhoto("original.heic");

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
  },
);

test("a photo within the size limit is not resized", async () => {
  const context = mockImage(1500, 2000);

  await compressPhoto("original.heic");

  expect(context.resize).not.toHaveBeenCalled();
});

test("stores the compressed copy", async () => {
  expect(await (await savePhoto("first")).text()).toBe("compressed.jpg");
});

test("leaves no copy in the cache", async () => {
  await savePhoto("second");

  expect(Paths.cache.list()).toEqual([]);
});

test.each(["deletePhoto", "deleteAllPhotos"])(
  "%s removes a stored photo",
  async (method) => {
    const file = await savePhoto(method);

    await photoStorage[method](method);

    expect(file.exists).toBe(false);
  },
);

test.each([
  [{ canceled: true, assets: null }, []],
  [{ canceled: false, assets: [{ uri: "page.jpg" }] }, ["page.jpg"]],
])("the camera result %j gives the URIs %j", async (result, expectedUris) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(result);

  expect(await photoPicker.takePhoto()).toEqual(expectedUris);
});
