import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const getDirectory = () => new Directory(Paths.cache, "backups");

function deleteSharedFile() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const backupFiles = {
  /** The file outlives the call, because on Android the receiving app reads it afterwards. */
  async shareFile({ name, text }) {
    deleteSharedFile();
    const file = new File(getDirectory(), name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: "application/json",
      UTI: "public.json",
      dialogTitle: "Save your backup",
    });
  },

  deleteSharedFile,

  /** Returns a temporary copy of the file that the user picks, or null if they cancel. */
  async pickFile() {
    // Every type is allowed, since mail and chat apps often save JSON under another one.
    const { canceled, assets } = await getDocumentAsync({
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return {
      byteCount: copy.size,
      readText: () => copy.text(),
      deleteCopy: () => copy.delete(),
    };
  },
};
