export interface PrintDocument {
  /** Includes the ".pdf" extension. */
  fileName: string;
  /** Self-contained: it references no external resource, and draws its own page margins. */
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface PrintService {
  /** How many CSS pixels the platform's HTML engine prints on one inch of paper. */
  pixelsPerInch: number;
  /** Reads a bundled font as a data URI. `assetId` is the value that importing the font gives. */
  readFont: (assetId: number) => Promise<string>;
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printDocument: (document: PrintDocument) => Promise<void>;
  /** Opens the system share sheet. Resolves also when the user cancels. */
  sharePdf: (document: PrintDocument) => Promise<void>;
}
