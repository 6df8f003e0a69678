import { ImportError } from '../importError';
import type { ByteSource, ReportProgress } from '../io';
import { createUtf8Decoder } from '../utf8';
import { createJsonBuilder, type JsonObject } from './jsonBuilder';

const CHUNK_BYTES = 256 * 1024;

/** `root` holds the fields that precede the element. */
type ElementHandler = (element: unknown, root: JsonObject) => Promise<void>;

/**
 * Parses the object in `source`. Each element of a root array that has a
 * handler is passed to it and not kept, so memory is bounded by one element.
 */
export async function streamJsonObject(
  source: ByteSource,
  handlersByKey: Record<string, ElementHandler>,
  reportProgress: ReportProgress,
): Promise<JsonObject> {
  const builder = createJsonBuilder(Object.keys(handlersByKey));
  const decoder = createUtf8Decoder();

  function decodeChunk(bytes: Uint8Array, isLast: boolean): string {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw new ImportError('damaged');
    }
  }

  for (let position = 0; position < source.size; position += CHUNK_BYTES) {
    await reportProgress(position / source.size);
    const length = Math.min(CHUNK_BYTES, source.size - position);
    const bytes = await source.read(position, length);
    const text = decodeChunk(bytes, position + length === source.size);
    for (const { key, value } of builder.write(text)) {
      await handlersByKey[key](value, builder.root);
    }
  }
  builder.close();
  return builder.root;
}
