import type { ImportContext } from '../io';
import type { MediaKind } from '../media/acceptMedia';
import {
  importMedia,
  parseBase64,
  type StoredMedia,
} from '../media/importMedia';
import { encodeUtf8 } from '../utf8';
import { obfMediaSchema } from './obfSchema';

/** An entry of `images` or `sounds`, without its inline content. */
interface MediaRecord {
  inlineMedia: StoredMedia | null;
  path: string | undefined;
  isOnline: boolean;
  durationMs: number | null;
}

export interface ResolvedMedia {
  stored: StoredMedia | null;
  /** Without `stored`: true when the media is held elsewhere, false when it is missing. */
  isOnline: boolean;
  durationMs: number | null;
}

/** Finds media in the archive by the path of its record, or by its id in the manifest. */
export type FindArchiveMedia = (
  kind: MediaKind,
  id: string,
  path: string | undefined,
) => Promise<StoredMedia | null>;

const DATA_URI_HEADER = /^\s*data:[^,]{0,200},/i;
const MAX_DURATION_SECONDS = 3600;

function parseDataUri(uri: string, context: ImportContext): Uint8Array | null {
  const header = DATA_URI_HEADER.exec(uri)?.[0] ?? '';
  const content = uri.slice(header.length);
  if (header === '' || /;base64,$/i.test(header)) {
    return parseBase64(content, context);
  }
  try {
    return encodeUtf8(decodeURIComponent(content));
  } catch {
    // An SVG that is not percent-encoded can contain a bare "%".
    return encodeUtf8(content);
  }
}

/** Collects the images and sounds of one board. Inline content is stored at once, so none is kept in memory. */
export function createMediaIndex(
  context: ImportContext,
  findArchiveMedia?: FindArchiveMedia,
) {
  const records = {
    image: new Map<string, MediaRecord>(),
    audio: new Map<string, MediaRecord>(),
  };

  return {
    async addRecord(kind: MediaKind, value: unknown): Promise<void> {
      const record = obfMediaSchema.safeParse(value).data;
      if (
        record?.id === undefined ||
        records[kind].get(record.id)?.inlineMedia
      ) {
        return;
      }
      const { url = '', duration } = record;
      const isUrlInline = DATA_URI_HEADER.test(url);
      const dataUri = record.data || (isUrlInline ? url : '');
      const bytes = dataUri === '' ? null : parseDataUri(dataUri, context);
      records[kind].set(record.id, {
        inlineMedia: bytes && (await importMedia(bytes, kind, context)),
        path: record.path,
        isOnline: Boolean(
          (url && !isUrlInline) || record.data_url || record.symbol,
        ),
        durationMs:
          duration && duration <= MAX_DURATION_SECONDS
            ? Math.round(duration * 1000)
            : null,
      });
    },

    /** Resolves with null when a button has no media of `kind`. */
    async resolveMedia(
      kind: MediaKind,
      id: string | undefined,
    ): Promise<ResolvedMedia | null> {
      if (!id) {
        return null;
      }
      const record = records[kind].get(id);
      return {
        stored:
          record?.inlineMedia ??
          (await findArchiveMedia?.(kind, id, record?.path)) ??
          null,
        isOnline: record?.isOnline ?? false,
        durationMs: record?.durationMs ?? null,
      };
    },
  };
}

export type MediaIndex = ReturnType<typeof createMediaIndex>;
