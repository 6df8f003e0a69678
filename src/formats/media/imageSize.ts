import type { Button } from '../../domain/button';
import { scaleToFit, type Size } from '../../domain/geometry';

/** The longest side of a stored picture, in pixels. */
export const MAX_IMAGE_SIDE = 1024;

const FIRST_TRANSPOSED_ORIENTATION = 5;
const ASPECT_RATIO_TOLERANCE = 0.02;

type ImageSizeFields = Pick<Button, 'imageWidth' | 'imageHeight'>;

/** Converts between the stored and the displayed size of an image with an EXIF `orientation`. */
export function orientSize({ width, height }: Size, orientation: number): Size {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { width: height, height: width }
    : { width, height };
}

/** Scales `size` down, never up, to whole pixels within `MAX_IMAGE_SIDE`. */
export function limitImageSize(size: Size): Size {
  const { width, height } = scaleToFit(size, {
    width: Math.min(size.width, MAX_IMAGE_SIDE),
    height: Math.min(size.height, MAX_IMAGE_SIDE),
  });
  return {
    width: Math.max(Math.round(width), 1),
    height: Math.max(Math.round(height), 1),
  };
}

/** Keeps the size that a file declares only if it has the proportions of `image`, because layout follows it. */
export function resolveImageSize(
  image: Size | null | undefined,
  declared?: Partial<Record<keyof ImageSizeFields, number | null>>,
): ImageSizeFields {
  if (!image) {
    return { imageWidth: 0, imageHeight: 0 };
  }
  const imageWidth = declared?.imageWidth ?? 0;
  const imageHeight = declared?.imageHeight ?? 0;
  const distortion = imageWidth / imageHeight / (image.width / image.height);
  return Math.abs(distortion - 1) <= ASPECT_RATIO_TOLERANCE
    ? { imageWidth, imageHeight }
    : { imageWidth: image.width, imageHeight: image.height };
}
