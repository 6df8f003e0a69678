import { ImportError } from '../importError';
import type { ImportContext } from '../io';
import { MAX_MEDIA_BYTES, MAX_MEDIA_MEGABYTES } from '../limits';
import {
  acceptMedia,
  type MediaDescription,
  type MediaKind,
} from './acceptMedia';

export interface StoredMedia extends MediaDescription {
  fileName: string;
}

const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;

/** Accepts line breaks and absent padding. Returns null when `text` is not base64. */
export function parseBase64(
  text: string,
  context: ImportContext,
): Uint8Array | null {
  if (NON_BASE64_CHARACTER.test(text)) {
    return /\s/.test(text)
      ? parseBase64(text.replace(/\s+/g, ''), context)
      : null;
  }
  const paddedText = text.padEnd(Math.ceil(text.length / 4) * 4, '=');
  const paddingIndex = paddedText.indexOf('=');
  return paddingIndex === -1 || /^==?$/.test(paddedText.slice(paddingIndex))
    ? context.decodeBase64(paddedText)
    : null;
}

export function checkMediaSize(byteCount: number): void {
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new ImportError('itemTooLarge', { limit: MAX_MEDIA_MEGABYTES });
  }
}

/** Stores `bytes`, or resolves with null unless they are a complete file of `kind`. */
export async function importMedia(
  bytes: Uint8Array,
  kind: MediaKind,
  context: ImportContext,
): Promise<StoredMedia | null> {
  checkMediaSize(bytes.length);
  const media = acceptMedia(bytes, kind);
  if (!media) {
    return null;
  }
  const { description } = media;
  const fileName = await context.storeMedia(media.bytes, description.extension);
  return { ...description, fileName };
}
