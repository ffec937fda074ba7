import type { PrintDocument, PrintService } from '@/application/print-service';

export class FakePrinter implements PrintService {
  readonly printedDocuments: PrintDocument[] = [];
  readonly sharedDocuments: PrintDocument[] = [];
  /** While set, every call rejects with it. */
  error: Error | null = null;

  async printDocument(document: PrintDocument) {
    if (this.error) throw this.error;
    this.printedDocuments.push(document);
  }

  async sharePdf(document: PrintDocument) {
    if (this.error) throw this.error;
    this.sharedDocuments.push(document);
  }
}
