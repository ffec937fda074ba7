import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintService } from '@/application/print-service';

import { reserveExportFile } from './export-cache';
import { hasErrorCode } from './native-errors';

export const devicePrinter: PrintService = {
  async printDocument({ html, pageWidthPt, pageHeightPt }) {
    try {
      await printAsync({ html, width: pageWidthPt, height: pageHeightPt });
    } catch (error) {
      // iOS reports a closed print dialog as an error.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async sharePdf({ fileName, html, pageWidthPt, pageHeightPt }) {
    const { uri } = await printToFileAsync({ html, width: pageWidthPt, height: pageHeightPt });
    const file = reserveExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
  },
};
