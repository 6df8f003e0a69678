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

/** Detects a foreign character by the decoded length, several times as fast as a regular expression does. */
function decodeWholeText(
  text: string,
  context: ImportContext,
): Uint8Array | null {
  const paddingLength = text.endsWith('==') ? 2 : Number(text.endsWith('='));
  const expectedLength = Math.floor(((text.length - paddingLength) * 3) / 4);
  try {
    const bytes = context.decodeBase64(
      text.padEnd(Math.ceil(text.length / 4) * 4, '='),
    );
    return bytes.length === expectedLength ? bytes : null;
  } catch {
    return null;
  }
}

/** Accepts line breaks and absent padding. Returns null when `text` is not base64. */
export function parseBase64(
  text: string,
  context: ImportContext,
): Uint8Array | null {
  return (
    decodeWholeText(text, context) ??
    decodeWholeText(text.replace(/\s+/g, ''), context)
  );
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
