import type { FileService, PickedFile, TextFile } from '@/application/file-service';

export class FakeFiles implements FileService {
  /** Picked and shared copies, by file name. */
  readonly cache = new Map<string, Uint8Array>();
  readonly sharedFiles: TextFile[] = [];
  readonly savedFiles: TextFile[] = [];
  refusesReads = false;
  refusesWrites = false;
  cancelsDirectoryPicker = false;
  saveFile: FileService['saveFile'] = null;

  private nextPick: { name: string; bytes: Uint8Array; sizeBytes: number } | null = null;

  /** Sets the result of the next `pickFile`. Without it, the user cancels the picker. */
  setNextPick(name: string, content: string | Uint8Array, sizeBytes?: number) {
    const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
    this.nextPick = { name, bytes, sizeBytes: sizeBytes ?? bytes.length };
  }

  /** Provides `saveFile`, as on Android. */
  enableDirectoryPicker() {
    this.saveFile = async (file) => {
      if (this.cancelsDirectoryPicker) return false;
      this.assertWritable();
      this.savedFiles.push(file);
      return true;
    };
  }

  async pickFile(): Promise<PickedFile | null> {
    if (!this.nextPick) return null;
    const { name, bytes, sizeBytes } = this.nextPick;
    this.nextPick = null;
    this.cache.set(name, bytes);
    return {
      name,
      sizeBytes,
      readBytes: async () => {
        if (this.refusesReads) throw new Error('Permission denied');
        return bytes;
      },
      discard: () => void this.cache.delete(name),
    };
  }

  async shareFile(file: TextFile) {
    this.assertWritable();
    this.cache.set(file.name, Buffer.from(file.content));
    this.sharedFiles.push(file);
  }

  async clearCache() {
    this.cache.clear();
  }

  private assertWritable() {
    if (this.refusesWrites) throw new Error('No space left on device');
  }
}

export function buildPickedFile(
  content: string | Uint8Array,
  fields?: Partial<PickedFile>,
): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    name: 'Friday',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    discard: () => undefined,
    ...fields,
  };
}
