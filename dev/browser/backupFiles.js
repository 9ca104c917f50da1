import { getDocumentAsync } from "expo-document-picker";
import { createPickedFile } from "../fakes/backupFiles";

/** Shares a backup as a download. */
export const backupFiles = {
  async shareFile({ name, text }) {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([text], { type: "application/json" }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFile() {},

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    return canceled ? null : createPickedFile(assets[0].file);
  },
};
