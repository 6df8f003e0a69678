import { generatePDF } from 'react-native-html-to-pdf';
import type { PrintDocument, Printer } from '../printer';
import { fileSystem, moveToPath } from './fileSystem';
import { getFileName } from './paths';
import { shareFile } from './shareFile';

const PAPER_COLOR = '#FFFFFF';

/** Resolves with a path in the cache directory, which the next launch clears. */
async function createPdf({
  name,
  html,
  pageSize,
}: PrintDocument): Promise<string> {
  const { filePath } = await generatePDF({
    html,
    // Android truncates to whole points, which would spill each page onto a second one.
    width: Math.ceil(pageSize.width),
    height: Math.ceil(pageSize.height),
    padding: 0,
    bgColor: PAPER_COLOR,
    shouldPrintBackgrounds: true,
  });
  const uniqueName = getFileName(filePath);
  const outputPath = `${fileSystem.cacheDirectory}/${uniqueName}/${name}.pdf`;
  await moveToPath(filePath, outputPath);
  return outputPath;
}

export const printer: Printer = {
  // Given HTML, the print library omits images on iOS and ignores `isLandscape` on Android.
  async print(document) {
    const { default: RNPrint } = await import('react-native-print');
    await RNPrint.print({
      filePath: await createPdf(document),
      jobName: document.name,
      isLandscape: document.pageSize.width > document.pageSize.height,
    });
  },
  async sharePdf(document) {
    await shareFile(await createPdf(document), 'application/pdf');
  },
};
