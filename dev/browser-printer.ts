import { Asset } from 'expo-asset';

import type { PrintDocument, PrintService } from '@/application/print-service';

const FRAME_ID = 'print-frame';

async function readFont(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function printInFrame({ html }: PrintDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** The browser's print dialog also saves a PDF, so it stands in for both actions. */
export const browserPrinter: PrintService = {
  pixelsPerInch: 96,
  readFont,
  printDocument: printInFrame,
  sharePdf: printInFrame,
};
