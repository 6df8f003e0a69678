import type { PrintDocument, Printer } from '../../src/services/printer';

export class FakePrinter implements Printer {
  readonly printedDocuments: PrintDocument[] = [];
  readonly sharedDocuments: PrintDocument[] = [];

  async print(document: PrintDocument) {
    this.printedDocuments.push(document);
  }

  async sharePdf(document: PrintDocument) {
    this.sharedDocuments.push(document);
  }
}
