import type { ImageFile } from '../domain/buttonDraft';
import { limitImageSize, orientSize } from '../formats/media/imageSize';
import { type ImageInfo, inspectImage } from '../formats/media/inspectMedia';
import { isOpaquePng } from '../formats/media/pngOpacity';
import type {
  ImageSourceFailure,
  ImageSourceName,
  ImageSourceResult,
} from './imageSources';
import { removeFiles } from './removeFiles';
import type { Services } from './services';

export type ImageImportResult =
  | { status: 'imported'; image: ImageFile }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: ImageSourceFailure | 'writeFailed' };

const UNREADABLE = { status: 'failed', reason: 'unreadable' } as const;
const WRITE_FAILED = { status: 'failed', reason: 'writeFailed' } as const;

/** Always re-encodes, which drops location data and turns the pixels upright. */
async function encodeDraft(
  { fileSystem, imageEncoder, mediaLibrary }: Services,
  sourcePath: string,
  info: ImageInfo,
): Promise<ImageFile> {
  const size = limitImageSize(orientSize(info, info.orientation));
  if (info.hasTransparency) {
    // Screenshots and pasted photos declare an alpha channel that they do not use.
    const path = mediaLibrary.createCachePath('image.png');
    await imageEncoder.encodeImage(sourcePath, path, { size, format: 'png' });
    if (!isOpaquePng(await fileSystem.readBytes(path))) {
      return { path, ...size };
    }
  }
  const path = mediaLibrary.createCachePath('image.jpg');
  await imageEncoder.encodeImage(sourcePath, path, { size, format: 'jpeg' });
  return { path, ...size };
}

async function importBytes(
  services: Services,
  bytes: Uint8Array,
): Promise<ImageImportResult> {
  const { fileSystem, mediaLibrary } = services;
  const info = inspectImage(bytes);
  if (info === null || info.format === 'svg') {
    return UNREADABLE;
  }
  const sourcePath = mediaLibrary.createCachePath(`source.${info.extension}`);
  const probePath = mediaLibrary.createCachePath('probe');
  try {
    await fileSystem.writeBytes(sourcePath, bytes);
    const image = await encodeDraft(services, sourcePath, info).catch(
      () => null,
    );
    if (image) {
      return { status: 'imported', image };
    }
    // The encoder rejects alike for bad data and for a full disk; one more write tells which.
    await fileSystem.writeBytes(probePath, bytes);
    return UNREADABLE;
  } catch {
    return WRITE_FAILED;
  } finally {
    await removeFiles(fileSystem, [sourcePath, probePath]);
  }
}

/**
 * Reads a picture from `source` into a draft file in the cache directory: a PNG
 * if any pixel is transparent, otherwise a JPEG. Never rejects.
 */
export async function importImage(
  services: Services,
  source: ImageSourceName,
): Promise<ImageImportResult> {
  const result: ImageSourceResult = await services.imageSources[source]().catch(
    () => UNREADABLE,
  );
  return result.status === 'read'
    ? importBytes(services, result.bytes)
    : result;
}
