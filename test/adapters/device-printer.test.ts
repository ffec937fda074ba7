import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintDocument } from '@/application/print-service';
import { devicePrinter } from '@/infrastructure/device-printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHEET: PrintDocument = {
  fileName: 'Tuesday-load-sheet.pdf',
  html: '<p>Tuesday</p>',
  pageWidthPt: 595,
  pageHeightPt: 842,
};

const exportedFile = new File(Paths.cache, 'exports', SHEET.fileName);

function writeCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function buildNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeCacheFile('rendered.pdf', `PDF of ${options?.html}`).uri,
    numberOfPages: 1,
  }));
});

describe('devicePrinter', () => {
  it('reads a bundled font from its local file', async () => {
    const asset = new Asset({ name: 'font', type: 'ttf', uri: 'raw_font' });
    jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
    jest
      .spyOn(asset, 'downloadAsync')
      .mockImplementation(async () =>
        Object.assign(asset, { localUri: writeCacheFile('font.ttf', 'font').uri }),
      );

    expect(await devicePrinter.readFont(1)).toBe('data:font/ttf;base64,Zm9udA==');
  });

  it('renders at the page size of the document, without the system font scale', async () => {
    await devicePrinter.printDocument(SHEET);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: SHEET.html,
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('prints the rendered PDF', async () => {
    await devicePrinter.printDocument(SHEET);

    expect(printAsync).toHaveBeenCalledWith({ uri: exportedFile.uri });
  });

  it('resolves when the user closes the print dialog', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValueOnce(buildNativeError('ERR_PRINT_INCOMPLETE', 'Printing did not complete'));

    await expect(devicePrinter.printDocument(SHEET)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValueOnce(buildNativeError('ERR_PRINTING_JOB_FAILED', 'Printer is offline'));

    await expect(devicePrinter.printDocument(SHEET)).rejects.toThrow('Printer is offline');
  });

  it('shares the PDF under its file name', async () => {
    await devicePrinter.sharePdf(SHEET);

    expect(shareAsync).toHaveBeenCalledWith(exportedFile.uri, {
      mimeType: 'application/pdf',
      dialogTitle: SHEET.fileName,
    });
  });

  it('replaces an earlier PDF of the same name', async () => {
    await devicePrinter.sharePdf(SHEET);

    await devicePrinter.sharePdf({ ...SHEET, html: '<p>Changed</p>' });

    expect(await exportedFile.text()).toBe('PDF of <p>Changed</p>');
  });
});
