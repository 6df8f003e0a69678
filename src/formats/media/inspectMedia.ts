import { imageSize } from 'image-size';
import { getSvgSize, toDrawableSvg } from '../../domain/svg/svgMarkup';
import { decodeUtf8Lossy } from '../utf8';
import { type AudioFormat, readAudioFormat } from './audioStructure';
import { type RasterStructure, readRasterStructure } from './rasterStructure';
import { isWellFormedSvg } from './svgStructure';

export type ImageFormat = RasterStructure['format'] | 'svg';

export interface ImageInfo {
  format: ImageFormat;
  mime: string;
  extension: string;
  /** As stored, before `orientation` is applied. */
  width: number;
  height: number;
  /** True when the format declares alpha, whether or not a pixel uses it. */
  hasTransparency: boolean;
  /** EXIF orientation, 1 without one. From 5 to 8, width and height are displayed swapped. */
  orientation: number;
}

export interface AudioInfo {
  format: AudioFormat;
  mime: string;
  extension: string;
}

/** The standard type comes first, then the others in use. */
const MIME_TYPES: Record<ImageFormat | AudioFormat, string[]> = {
  jpeg: ['image/jpeg', 'image/jpg'],
  png: ['image/png'],
  gif: ['image/gif'],
  webp: ['image/webp'],
  svg: ['image/svg+xml', 'image/svg'],
  m4a: ['audio/mp4', 'audio/m4a', 'audio/aac', 'audio/mp4a-latm'],
  aac: ['audio/aac'],
  mp3: ['audio/mpeg', 'audio/mp3'],
  wav: ['audio/wav', 'audio/wave', 'audio/vnd.wave'],
  ogg: ['audio/ogg', 'audio/opus'],
  webm: ['audio/webm'],
};

function describeFormat<Format extends ImageFormat | AudioFormat>(
  format: Format,
) {
  const extension = format === 'jpeg' ? 'jpg' : format;
  return { format, mime: MIME_TYPES[format][0], extension };
}

/** Ignores case, parameters and an `x-` prefix in `mime`. */
export function matchesMimeType(
  format: ImageFormat | AudioFormat,
  mime: string,
): boolean {
  const essence = mime.split(';')[0].trim().toLowerCase().replace('/x-', '/');
  return MIME_TYPES[format].includes(essence);
}

function inspectRaster(bytes: Uint8Array): ImageInfo | null {
  const structure = readRasterStructure(bytes);
  if (!structure) {
    return null;
  }
  const { width, height, orientation = 1 } = imageSize(bytes);
  return width > 0 && height > 0
    ? {
        ...describeFormat(structure.format),
        width,
        height,
        hasTransparency: structure.hasTransparency,
        orientation,
      }
    : null;
}

function inspectSvg(bytes: Uint8Array): ImageInfo | null {
  const markup = toDrawableSvg(decodeUtf8Lossy(bytes));
  const size = getSvgSize(markup);
  return size && isWellFormedSvg(markup)
    ? {
        ...describeFormat('svg'),
        width: Math.ceil(size.width),
        height: Math.ceil(size.height),
        hasTransparency: true,
        orientation: 1,
      }
    : null;
}

/** Recognises an image by content. Returns null for another format and for a truncated or malformed file. */
export function inspectImage(bytes: Uint8Array): ImageInfo | null {
  try {
    return inspectRaster(bytes) ?? inspectSvg(bytes);
  } catch {
    return null;
  }
}

/** Recognises audio by content. Returns null for another format and for a truncated or malformed file. */
export function inspectAudio(bytes: Uint8Array): AudioInfo | null {
  try {
    const format = readAudioFormat(bytes);
    return format && describeFormat(format);
  } catch {
    return null;
  }
}
