import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import type { PDFOptions } from 'react-native-html-to-pdf';
import {
  addFile,
  CachesDirectoryPath,
  getFile,
  TEMPORARY_DIRECTORY,
} from './fs';
import { createNativeError } from './nativeError';

interface ShareOptions {
  url: string;
  type: string;
  failOnCancel?: boolean;
}

interface PrintOptions {
  filePath: string;
  jobName: string;
  isLandscape: boolean;
}

/** Fakes of the document picker, share, print and HTML-to-PDF libraries. */
export class FakeSystemDialogs {
  pickerResult: { uri: string } | { errorCode: string } = {
    errorCode: 'OPERATION_CANCELED',
  };
  shouldCancelSharing = false;
  readonly sharedFiles: { path: string; type: string; text: string }[] = [];
  readonly printJobs: (PrintOptions & { text: string })[] = [];
  readonly pdfRequests: PDFOptions[] = [];

  private readText(path: string) {
    return Buffer.from(getFile(path)).toString();
  }

  async pick() {
    if ('errorCode' in this.pickerResult) {
      throw createNativeError(this.pickerResult.errorCode);
    }
    return [this.pickerResult];
  }

  async share({ url, type, failOnCancel = true }: ShareOptions) {
    const path = fileURLToPath(url);
    if (Platform.OS === 'android' && !path.startsWith(CachesDirectoryPath)) {
      throw new Error(`The file provider does not cover "${path}"`);
    }
    if (this.shouldCancelSharing) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    }
    this.sharedFiles.push({ path, type, text: this.readText(path) });
    return { success: true };
  }

  /** The "PDF" holds the HTML itself. */
  async generatePdf(options: PDFOptions) {
    const requestCount = this.pdfRequests.push(options);
    const filePath = `${TEMPORARY_DIRECTORY}/PDF_${requestCount}.pdf`;
    addFile(filePath, Buffer.from(options.html));
    return { filePath };
  }

  async print(options: PrintOptions) {
    this.printJobs.push({ ...options, text: this.readText(options.filePath) });
  }
}
