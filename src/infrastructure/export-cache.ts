import { Directory, File, Paths } from 'expo-file-system';

/** Emptied at the next launch, because a receiver may read a file after the share sheet closes. */
export const EXPORT_DIRECTORY_NAME = 'exports';

/** Returns a file in the export directory that does not exist yet. */
export function reserveExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}
