export interface PrintDocument {
  /** Includes the ".pdf" extension. */
  fileName: string;
  /** Self-contained: it references no external resource. */
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

/** Both functions resolve when the user cancels, and reject on any other failure. */
export interface PrintService {
  printDocument: (document: PrintDocument) => Promise<void>;
  sharePdf: (document: PrintDocument) => Promise<void>;
}
