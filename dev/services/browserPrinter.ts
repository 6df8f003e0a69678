import type { PrintDocument, Printer } from '../../src/services/printer';

const FRAME_ID = 'print-frame';

async function printInFrame({ html }: PrintDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, hidden: true, srcdoc: html });
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** The browser's print dialog also saves PDFs, so it stands in for both. */
export const browserPrinter: Printer = {
  print: printInFrame,
  sharePdf: printInFrame,
};
