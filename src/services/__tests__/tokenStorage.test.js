import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "../tokenStorage";

jest.mock("expo-secure-store", () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

beforeEach(() => tokenStorage.saveToken("token"));

test("returns the saved token", async () => {
  expect(await tokenStorage.getToken()).toBe("token");
});

test("returns null after the token is deleted", async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test("keeps the token out of backups that move to another device", () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("syncToken", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});
