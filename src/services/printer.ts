import type { Size } from '../domain/geometry';

export interface PrintDocument {
  /** A safe file name without an extension; also names the print job. */
  name: string;
  /** Self-contained HTML with zero page margins. */
  html: string;
  /** In points of 1/72 inch; wider than high for landscape. */
  pageSize: Size;
}

export interface Printer {
  /** Opens the system print dialog. Cancelling is not an error. */
  print(document: PrintDocument): Promise<void>;
  /** Opens the share sheet with the document as a PDF. Cancelling is not an error. */
  sharePdf(document: PrintDocument): Promise<void>;
}
