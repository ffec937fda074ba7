export interface PickedFile {
  name: string;
  /** Known before the file is read. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the picker's cached copy. Never throws. */
  discard: () => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the system share sheet. The platform does not report whether the user cancelled. */
  shareFile: (file: TextFile) => Promise<void>;
  /**
   * Writes into a directory that the user picks, and resolves to false when the user cancels.
   * Null on platforms whose share sheet always offers a local target.
   */
  saveFile: ((file: TextFile) => Promise<boolean>) | null;
  /** Deletes the files that earlier runs shared or picked. */
  clearCache: () => Promise<void>;
}
