import { Platform } from 'react-native';
import { type Image, Images } from 'react-native-nitro-image';
import { orientSize } from '../../formats/media/imageSize';
import { inspectImage } from '../../formats/media/inspectMedia';
import type { ImageEncoder } from '../imageEncoder';
import { fileSystem } from './fileSystem';

const JPEG_QUALITY = 80;

const UPRIGHT_ORIENTATION = 1;
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
/** The clockwise rotation that follows the mirroring, by EXIF orientation. */
const ROTATION_DEGREES: Partial<Record<number, number>> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};

/** Returns the EXIF orientation that the decoder has not applied: iOS applies it, Android ignores it. */
async function readPendingOrientation(path: string): Promise<number> {
  if (Platform.OS === 'ios') {
    return UPRIGHT_ORIENTATION;
  }
  const info = inspectImage(await fileSystem.readBytes(path));
  return info?.orientation ?? UPRIGHT_ORIENTATION;
}

async function applyOrientation(
  image: Image,
  orientation: number,
): Promise<Image> {
  const mirroredImage = MIRRORED_ORIENTATIONS.includes(orientation)
    ? await image.mirrorHorizontallyAsync()
    : image;
  const degrees = ROTATION_DEGREES[orientation];
  return degrees ? mirroredImage.rotateAsync(degrees) : mirroredImage;
}

export const imageEncoder: ImageEncoder = {
  async encodeImage(sourcePath, outputPath, { size, format }) {
    const orientation = await readPendingOrientation(sourcePath);
    const { width, height } = orientSize(size, orientation);
    const sourceImage = await Images.loadFromFileAsync(sourcePath);
    const resizedImage = await sourceImage.resizeAsync(width, height);
    const uprightImage = await applyOrientation(resizedImage, orientation);
    await uprightImage.saveToFileAsync(
      outputPath,
      format === 'jpeg' ? 'jpg' : 'png',
      JPEG_QUALITY,
    );
  },
};
