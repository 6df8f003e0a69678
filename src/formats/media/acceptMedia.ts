import type { Size } from '../../domain/geometry';
import { MAX_IMAGE_PIXELS, MAX_MEDIA_BYTES } from '../limits';
import { orientSize } from './imageSize';
import {
  type AudioInfo,
  type ImageInfo,
  inspectAudio,
  inspectImage,
} from './inspectMedia';
import { removeLocation } from './removeLocation';
import { sanitizeSvg } from './sanitizeSvg';

export type MediaKind = 'image' | 'audio';

/** The size is as displayed, and 0 for audio. */
export interface MediaDescription extends Size {
  kind: MediaKind;
  format: (ImageInfo | AudioInfo)['format'];
  mime: string;
  extension: string;
}

export interface AcceptedMedia {
  bytes: Uint8Array;
  description: MediaDescription;
}

function acceptImage(bytes: Uint8Array): AcceptedMedia | null {
  const info = inspectImage(bytes);
  if (!info) {
    return null;
  }
  const { format, mime, extension, width, height, orientation } = info;
  if (format === 'svg') {
    const safeBytes = sanitizeSvg(bytes);
    if (safeBytes !== bytes) {
      return safeBytes && acceptImage(safeBytes);
    }
  } else if (width * height > MAX_IMAGE_PIXELS) {
    return null;
  }
  const size = orientSize(info, orientation);
  return {
    bytes: removeLocation(bytes, info),
    description: { kind: 'image', format, mime, extension, ...size },
  };
}

/**
 * Returns the media as it may be stored, or null unless it is a complete file
 * of `kind`. Export applies it too, so an exported file always imports.
 */
export function acceptMedia(
  bytes: Uint8Array,
  kind: MediaKind,
): AcceptedMedia | null {
  if (bytes.length > MAX_MEDIA_BYTES) {
    return null;
  }
  if (kind === 'image') {
    return acceptImage(bytes);
  }
  const info = inspectAudio(bytes);
  return info && { bytes, description: { kind, ...info, width: 0, height: 0 } };
}
