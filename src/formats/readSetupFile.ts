import * as z from 'zod/mini';
import { type BundleMedia, importBundleMedia } from './bundle/bundleMedia';
import { checkBundleVersion, readBundle } from './bundle/readBundle';
import { hasTag } from './bytes';
import type { ImportedSetup } from './importedSetup';
import { ImportError } from './importError';
import type { ByteSource, ImportContext } from './io';
import { streamJsonObject } from './json/streamJsonObject';
import { convertBoards } from './openBoard/convertBoards';
import { createMediaIndex } from './openBoard/obfMedia';
import { readObz } from './openBoard/readObz';
import { readSourceBoard } from './openBoard/sourceBoard';
import { decodeUtf8Lossy } from './utf8';
import { LOCAL_HEADER_SIGNATURE } from './zip/zipReader';

const HEAD_BYTES = 4096;

/** Some Open Board Format files have neither `format` nor `grid`. */
const obfSignatureSchema = z.union([
  z.object({ format: z.string().check(z.startsWith('open-board')) }),
  z.object({ buttons: z.array(z.unknown()), grid: z.object({}) }),
  z.object({
    buttons: z
      .array(z.object({ label: z.optional(z.unknown()) }))
      .check(
        z.refine(buttons => buttons.some(({ label }) => label !== undefined)),
      ),
  }),
]);

/** The keys that tell the formats apart may come last, so the media of both is stored on the way. */
async function readJsonFile(
  source: ByteSource,
  context: ImportContext,
): Promise<ImportedSetup> {
  const bundleMedia: BundleMedia[] = [];
  const mediaIndex = createMediaIndex(context);
  const root = await streamJsonObject(
    source,
    {
      async media(record, precedingFields) {
        if ('formatVersion' in precedingFields) {
          checkBundleVersion(precedingFields);
        }
        bundleMedia.push(await importBundleMedia(record, context));
      },
      images: record => mediaIndex.addRecord('image', record),
      sounds: record => mediaIndex.addRecord('audio', record),
    },
    context.reportProgress,
  );
  if ('formatVersion' in root) {
    return readBundle(root, bundleMedia);
  }
  if (!obfSignatureSchema.safeParse(root).success) {
    throw new ImportError('unknownFormat');
  }
  const board = await readSourceBoard(root, null, mediaIndex);
  return convertBoards([board], 0, context);
}

/**
 * Reads a bundle, an .obf or an .obz, recognised by content. Media is stored as
 * it is met, so the caller removes what the result does not use.
 */
export async function readSetupFile(
  source: ByteSource,
  context: ImportContext,
): Promise<ImportedSetup> {
  if (source.size > 0) {
    const head = await source.read(0, Math.min(source.size, HEAD_BYTES));
    if (hasTag(head, 0, LOCAL_HEADER_SIGNATURE)) {
      return readObz(source, context);
    }
    if (decodeUtf8Lossy(head).trimStart().startsWith('{')) {
      return readJsonFile(source, context);
    }
  }
  throw new ImportError('unknownFormat');
}
