import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedFile, TextFile } from '@/application/file-service';

import { EXPORT_DIRECTORY_NAME, reserveExportFile } from './export-cache';
import { logError } from './logging';
import { hasErrorCode } from './native-errors';

/** Where expo-document-picker puts its copies, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function discardFile(file: File): void {
  try {
    file.delete();
  } catch (error) {
    logError(`Failed to delete uri=${file.uri}`, error);
  }
}

/** A failed write leaves no partial file, which the user could mistake for a backup. */
function writeFile(file: File, content: string): void {
  try {
    file.write(content);
  } catch (error) {
    discardFile(file);
    throw error;
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // A MIME filter would disable valid files on Android, whose providers often report another type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    // `asset.size` can be missing; the cached copy always has a size.
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    discard: () => discardFile(file),
  };
}

async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = reserveExportFile(name);
  file.create();
  writeFile(file, content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function saveFile({ name, mimeType, content }: TextFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    writeFile(directory.createFile(name, mimeType), content);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

async function clearCache(): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const deviceFiles: FileService = {
  pickFile,
  shareFile,
  // The iOS share sheet always has "Save to Files"; Android's may have no local target.
  saveFile: Platform.OS === 'android' ? saveFile : null,
  clearCache,
};
