import type { FileService, PickedFile, TextFile } from '@/application/file-service';

function adaptFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => undefined,
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    // After a reload there has been no click, and the browser would ignore the request silently.
    if (!navigator.userActivation.isActive) return resolve(null);
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? adaptFile(file) : null);
    };
    input.click();
  });
}

async function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads in place of the share sheet. A browser keeps no cached copies. */
export const browserFiles: FileService = {
  pickFile,
  shareFile: downloadFile,
  saveFile: null,
  clearCache: async () => undefined,
};
