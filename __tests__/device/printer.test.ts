import { native } from '../../test-utils/libraries/mockLibraries';
import { fileSystem } from '../../src/services/device/fileSystem';
import { printer } from '../../src/services/device/printer';
import { files } from '../../test-utils/libraries/fs';

const A4_LANDSCAPE = { width: 841.89, height: 595.28 };
const DOCUMENT = {
  name: 'Goûter 1',
  html: '<p>Jus</p>',
  pageSize: A4_LANDSCAPE,
};

test('prints the document as a PDF under its name', async () => {
  await printer.print(DOCUMENT);

  expect(native.dialogs.printJobs).toMatchObject([
    { jobName: 'Goûter 1', text: '<p>Jus</p>' },
  ]);
});

test.each([
  [A4_LANDSCAPE, true],
  [{ width: 612, height: 792 }, false],
])('prints %j with isLandscape %s', async (pageSize, isLandscape) => {
  await printer.print({ ...DOCUMENT, pageSize });

  expect(native.dialogs.printJobs).toMatchObject([{ isLandscape }]);
});

test('makes a page of whole points that is no smaller than the content', async () => {
  await printer.print(DOCUMENT);

  expect(native.dialogs.pdfRequests).toMatchObject([
    { width: 842, height: 596, padding: 0 },
  ]);
});

test('replaces the default beige paper and keeps button colours', async () => {
  await printer.print(DOCUMENT);

  expect(native.dialogs.pdfRequests).toMatchObject([
    { bgColor: '#FFFFFF', shouldPrintBackgrounds: true },
  ]);
});

test('shares the same document twice under its name', async () => {
  const sharedFile = {
    path: expect.stringMatching(/\/Goûter 1\.pdf$/),
    type: 'application/pdf',
  };

  await printer.sharePdf(DOCUMENT);
  await printer.sharePdf(DOCUMENT);

  expect(native.dialogs.sharedFiles).toMatchObject([sharedFile, sharedFile]);
});

test('accepts a cancelled share', async () => {
  native.dialogs.shouldCancelSharing = true;

  await expect(printer.sharePdf(DOCUMENT)).resolves.toBeUndefined();
});

test('leaves no file outside the cache directory', async () => {
  await printer.print(DOCUMENT);

  await fileSystem.remove(fileSystem.cacheDirectory);

  expect([...files.keys()]).toEqual([]);
});
