import * as z from 'zod/mini';
import { type Board, MAX_BOARD_NAME_LENGTH } from '../../domain/board';
import {
  type Button,
  MAX_SPOKEN_TEXT_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../domain/button';
import { DEFAULT_PORTABLE_SETTINGS } from '../../domain/settings';
import { normalizeSetup } from '../../domain/setup';
import { collapseWhitespace, isWithinLength } from '../../domain/text';
import { type ImportedSetup, NO_OMISSIONS } from '../importedSetup';
import {
  createFallbackName,
  isBlankButton,
  shortenText,
} from '../importedText';
import { ImportError, type ImportErrorReason } from '../importError';
import type { JsonObject } from '../json/jsonBuilder';
import type { MediaKind } from '../media/acceptMedia';
import { resolveImageSize } from '../media/imageSize';
import type { StoredMedia } from '../media/importMedia';
import type { BundleMedia } from './bundleMedia';
import {
  BUNDLE_FORMAT_VERSION,
  bundleBoardSchema,
  type BundleButton,
  bundleButtonSchema,
  bundleSchema,
} from './bundleSchema';

type MediaById = Map<string, StoredMedia | null>;
/** Throws an `ImportError` that names the record being read. */
type RejectRecord = (reason: ImportErrorReason, limit?: number) => never;

const namedRecordSchema = z.object({
  text: z.optional(z.string()),
  name: z.optional(z.string()),
});

function getItemName(record: unknown, index: number): string {
  const { text, name } = namedRecordSchema.safeParse(record).data ?? {};
  const itemName = collapseWhitespace(text ?? name ?? '');
  return shortenText(itemName, MAX_BOARD_NAME_LENGTH) || `#${index + 1}`;
}

/** Validates each record, requires unique ids, and returns the converted records by id. */
function readRecords<Fields extends { id: string }, Item>(
  records: readonly unknown[],
  schema: z.ZodMiniType<Fields>,
  convertRecord: (fields: Fields, rejectRecord: RejectRecord) => Item,
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  records.forEach((record, index) => {
    const rejectRecord: RejectRecord = (reason, limit) => {
      const itemName = getItemName(record, index);
      throw new ImportError(reason, { itemName, limit });
    };
    const fields = schema.safeParse(record).data ?? rejectRecord('invalidItem');
    if (itemsById.has(fields.id)) {
      rejectRecord('invalidItem');
    }
    itemsById.set(fields.id, convertRecord(fields, rejectRecord));
  });
  return itemsById;
}

function checkLength(text: string, limit: number, rejectRecord: RejectRecord) {
  return isWithinLength(text, limit)
    ? text
    : rejectRecord('textTooLong', limit);
}

function convertButton(
  fields: BundleButton,
  mediaById: MediaById,
  rejectRecord: RejectRecord,
): Button {
  function findMedia(id: string | null | undefined, kind: MediaKind) {
    if (id == null) {
      return null;
    }
    const media = mediaById.get(id);
    return media?.kind === kind
      ? media
      : rejectRecord(mediaById.has(id) ? 'invalidMedia' : 'brokenReference');
  }

  const image = findMedia(fields.imageUri, 'image');
  const recording = findMedia(fields.recordingUri, 'audio');
  const button = {
    ...fields,
    text: checkLength(fields.text, MAX_TEXT_LENGTH, rejectRecord),
    spokenText: checkLength(
      fields.spokenText ?? '',
      MAX_SPOKEN_TEXT_LENGTH,
      rejectRecord,
    ),
    imageUri: image?.fileName ?? null,
    ...resolveImageSize(image, fields),
    recordingUri: recording?.fileName ?? null,
    recordingMs: recording && (fields.recordingMs ?? null),
    nextBoardId: fields.nextBoardId ?? null,
  };
  return isBlankButton(button) ? rejectRecord('invalidItem') : button;
}

function convertBoard(
  board: Board,
  buttonsById: Map<string, Button>,
  rejectRecord: RejectRecord,
): Board {
  const buttonTexts = board.slotButtonIds
    .filter(id => id !== null)
    .map(id => buttonsById.get(id)?.text ?? rejectRecord('brokenReference'));
  return board.name.trim() === ''
    ? { ...board, name: createFallbackName(buttonTexts) }
    : {
        ...board,
        name: checkLength(board.name, MAX_BOARD_NAME_LENGTH, rejectRecord),
      };
}

function checkLinks(buttons: Button[], boardsById: Map<string, Board>): void {
  const index = buttons.findIndex(
    ({ nextBoardId }) => nextBoardId !== null && !boardsById.has(nextBoardId),
  );
  if (index !== -1) {
    const itemName = getItemName(buttons[index], index);
    throw new ImportError('brokenReference', { itemName });
  }
}

export function checkBundleVersion({ formatVersion }: JsonObject): void {
  if (formatVersion !== BUNDLE_FORMAT_VERSION) {
    throw new ImportError('unknownVersion');
  }
}

/** Validates the records and references of a bundle whose `media` has been imported. */
export function readBundle(
  root: JsonObject,
  media: readonly BundleMedia[],
): ImportedSetup {
  checkBundleVersion(root);
  const bundle = bundleSchema.safeParse(root).data;
  if (!bundle) {
    throw new ImportError('damaged');
  }
  const mediaById = readRecords(
    media,
    z.object({ id: z.string(), stored: z.custom<StoredMedia | null>() }),
    ({ stored }) => stored,
  );
  const buttonsById = readRecords(
    bundle.buttons,
    bundleButtonSchema,
    (fields, rejectRecord) => convertButton(fields, mediaById, rejectRecord),
  );
  const boardsById = readRecords(
    bundle.boards,
    bundleBoardSchema,
    (fields, rejectRecord) => convertBoard(fields, buttonsById, rejectRecord),
  );
  const buttons = [...buttonsById.values()];
  checkLinks(buttons, boardsById);
  // Media that a button uses has been refused above, by the button's name.
  const invalidIndex = media.findIndex(({ stored }) => stored === null);
  if (invalidIndex !== -1) {
    throw new ImportError('invalidMedia', { itemName: `#${invalidIndex + 1}` });
  }
  const boards = [...boardsById.values()].sort(
    (a, b) => a.sortIndex - b.sortIndex,
  );
  return {
    format: 'bundle',
    setup: normalizeSetup({ buttons, boards }),
    settings: bundle.settings
      ? { ...DEFAULT_PORTABLE_SETTINGS, ...bundle.settings }
      : null,
    groups: boards.map(({ id, name }) => ({ id, name, boardIds: [id] })),
    omissions: NO_OMISSIONS,
  };
}
