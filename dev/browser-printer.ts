import type { PrintDocument, PrintService } from '@/application/print-service';

const FRAME_ID = 'print-frame';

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
export const browserPrinter: PrintService = { printDocument: printInFrame, sharePdf: printInFrame };
