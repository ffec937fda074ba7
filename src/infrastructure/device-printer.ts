import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PrintDocument, PrintService } from '@/application/print-service';

import { reserveExportFile } from './export-cache';
import { hasErrorCode } from './native-errors';

async function readFont(assetId: number): Promise<string> {
  // A release build downloads nothing: Android copies the raw resource into the cache, and iOS
  // returns the path in the app bundle.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`The font with assetId=${assetId} has no local file`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

async function renderPdf({
  fileName,
  html,
  pageWidthPt,
  pageHeightPt,
}: PrintDocument): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    width: pageWidthPt,
    height: pageHeightPt,
    // Android's WebView would apply the system font scale, and the rows would overflow their page.
    textZoom: 100,
  });
  const file = reserveExportFile(fileName);
  await new File(uri).move(file);
  return file;
}

async function printDocument(document: PrintDocument): Promise<void> {
  // Given HTML, Android's dialog would lay it out again for its own paper size.
  const { uri } = await renderPdf(document);
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS reports a closed print dialog as an error.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

async function sharePdf(document: PrintDocument): Promise<void> {
  const { uri } = await renderPdf(document);
  await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: document.fileName });
}

export const devicePrinter: PrintService = {
  // WebKit prints 1.25 px per point; Android's Chromium follows the CSS standard.
  pixelsPerInch: Platform.OS === 'ios' ? 90 : 96,
  readFont,
  printDocument,
  sharePdf,
};
