import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

/** Does nothing when the directory exists. On Android, the manifest turns backups off. */
export function createDirectoryWithoutBackup(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

/** `unlink` rejects when the file is missing. */
export async function removeFileIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
