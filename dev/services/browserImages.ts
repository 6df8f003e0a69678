import type { ImageEncoder } from '../../src/services/imageEncoder';
import type {
  ImageSourceResult,
  ImageSources,
} from '../../src/services/imageSources';
import { type BrowserFileSystem, readBlobBytes } from './browserFileSystem';
import { chooseFile } from './fileInput';

async function readImage(blob: Blob | null): Promise<ImageSourceResult> {
  return blob
    ? { status: 'read', bytes: await readBlobBytes(blob) }
    : { status: 'cancelled' };
}

export const browserImageSources: ImageSources = {
  camera: async () =>
    readImage(await chooseFile({ accept: 'image/*', capture: 'environment' })),
  photos: async () => readImage(await chooseFile({ accept: 'image/*' })),
  async clipboard() {
    const items = await navigator.clipboard.read().catch(() => null);
    if (!items) {
      return { status: 'failed', reason: 'permissionDenied' };
    }
    const item = items.find(({ types }) => types.includes('image/png'));
    return item
      ? readImage(await item.getType('image/png'))
      : { status: 'failed', reason: 'emptyClipboard' };
  },
};

export function createBrowserImageEncoder(
  fileSystem: BrowserFileSystem,
): ImageEncoder {
  return {
    async encodeImage(sourcePath, outputPath, { size, format }) {
      const bitmap = await createImageBitmap(fileSystem.getBlob(sourcePath));
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas.getContext('2d')!.drawImage(bitmap, 0, 0, size.width, size.height);
      const blob = await canvas.convertToBlob({
        type: `image/${format}`,
        quality: 0.8,
      });
      await fileSystem.writeBlob(outputPath, blob);
    },
  };
}
