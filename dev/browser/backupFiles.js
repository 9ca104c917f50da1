export const backupFiles = {};
