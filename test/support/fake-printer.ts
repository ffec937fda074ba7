import type { PrintDocument, PrintService } from '@/application/print-service';

export const FAKE_FONT_URI = 'data:font/ttf;base64,AAEAAA==';

export class FakePrinter implements PrintService {
  readonly pixelsPerInch = 96;
  readonly printedDocuments: PrintDocument[] = [];
  readonly sharedDocuments: PrintDocument[] = [];
  /** While set, printing and sharing reject with it. */
  error: Error | null = null;

  async readFont() {
    return FAKE_FONT_URI;
  }

  async printDocument(document: PrintDocument) {
    if (this.error) throw this.error;
    this.printedDocuments.push(document);
  }

  async sharePdf(document: PrintDocument) {
    if (this.error) throw this.error;
    this.sharedDocuments.push(document);
  }
}
