import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { backupFiles } from "../backupFiles";

// jest-expo provides an in-memory expo-file-system.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareFile(name) {
  await backupFiles.shareFile({ name, text: "{}" });
  return new File(shareAsync.mock.lastCall[0]);
}

function setPickedText(text) {
  const copy = new File(Paths.cache, "picked.json");
  copy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri }],
  });
  return copy;
}

test("shares a file with the given name and text", async () => {
  const file = await shareFile("backup.json");

  expect(file.name).toBe("backup.json");
  expect(await file.text()).toBe("{}");
});

test("deletes the previous file when it shares another", async () => {
  const previousFile = await shareFile("first.json");

  await shareFile("second.json");

  expect(previousFile.exists).toBe(false);
});

test("returns the size and text of the picked file", async () => {
  setPickedText("é");

  const file = await backupFiles.pickFile();

  expect(file.byteCount).toBe(2);
  expect(await file.readText()).toBe("é");
});

test("deletes the copy of the picked file", async () => {
  const copy = setPickedText("{}");

  (await backupFiles.pickFile()).deleteCopy();

  expect(copy.exists).toBe(false);
});

test("returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await backupFiles.pickFile()).toBeNull();
});
