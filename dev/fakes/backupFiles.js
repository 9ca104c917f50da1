/** Returns `blob` as `backupFiles.pickFile` does. */
export function createPickedFile(blob) {
  return { byteCount: blob.size, readText: () => blob.text(), deleteCopy() {} };
}

/** `sharedFile` is the last file shared. `pickFile` is cancelled until `setPickedContent` is called. */
export function createFakeBackupFiles() {
  let pickedFile = null;
  return {
    sharedFile: null,
    async shareFile(file) {
      this.sharedFile = file;
    },
    deleteSharedFile() {
      this.sharedFile = null;
    },
    pickFile: async () => pickedFile,
    setPickedContent(content) {
      pickedFile = createPickedFile(new Blob([content]));
    },
  };
}
