import type { ImportContext } from '../io';
import {
  importMedia,
  parseBase64,
  type StoredMedia,
} from '../media/importMedia';
import { matchesMimeType } from '../media/inspectMedia';
import { bundleMediaSchema } from './bundleSchema';

/** A record of the bundle's `media` array, without its content. */
export interface BundleMedia {
  /** null when the record is malformed. */
  id: string | null;
  /** null unless the content is readable and of the declared kind and type. */
  stored: StoredMedia | null;
}

export async function importBundleMedia(
  record: unknown,
  context: ImportContext,
): Promise<BundleMedia> {
  const { data } = bundleMediaSchema.safeParse(record);
  if (!data) {
    return { id: null, stored: null };
  }
  const bytes = parseBase64(data.base64, context);
  const stored = bytes && (await importMedia(bytes, data.kind, context));
  return {
    id: data.id,
    stored: stored && matchesMimeType(stored.format, data.mime) ? stored : null,
  };
}
