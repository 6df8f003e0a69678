import { listPlacedButtonIds } from '../../domain/boardSelection';
import type { ExportContent, ExportContext, ExportSummary } from '../io';
import type { MediaDescription, MediaKind } from '../media/acceptMedia';
import { exportMedia } from '../media/exportMedia';
import { encodeUtf8 } from '../utf8';
import { createZipWriter } from '../zip/zipWriter';
import {
  type ArchiveIndex,
  formatBoard,
  formatUnplacedBoard,
  getMediaPath,
} from './formatObfBoard';
import { MANIFEST_PATH, OBF_FORMAT } from './obfSchema';

const UNPLACED_BOARD_PATH = 'boards/unplaced.obf';
const MEDIA_PROGRESS_SHARE = 0.9;

function listMediaPaths(
  mediaById: Map<string, MediaDescription>,
  kind: MediaKind,
) {
  return Object.fromEntries(
    [...mediaById]
      .filter(([, media]) => media.kind === kind)
      .map(([id, media]) => [id, getMediaPath(id, media)]),
  );
}

function getBoardPath(boardIndex: number): string {
  return `boards/${boardIndex + 1}.obf`;
}

/** The archive's root is the start board if the settings name one, otherwise the first board. */
export async function writeObz(
  {
    setup: { boards, buttons: storedButtons },
    settings,
    name,
    locale,
    timestamp,
  }: ExportContent,
  context: ExportContext,
): Promise<ExportSummary> {
  const zip = createZipWriter(context.write);
  const addJsonEntry = (path: string, value: object) =>
    zip.addEntry(path, encodeUtf8(JSON.stringify(value)));

  const { buttons, descriptionsById, missingMediaCount } = await exportMedia(
    storedButtons,
    {
      ...context,
      reportProgress: fraction =>
        context.reportProgress(fraction * MEDIA_PROGRESS_SHARE),
    },
    (id, { bytes, description }) =>
      zip.addEntry(getMediaPath(id, description), bytes),
  );

  const boardPathsById = new Map(
    boards.map((board, boardIndex) => [board.id, getBoardPath(boardIndex)]),
  );
  const index: ArchiveIndex = {
    locale,
    buttonsById: new Map(buttons.map(button => [button.id, button])),
    mediaById: descriptionsById,
    boardPathsById,
  };
  for (const [boardIndex, board] of boards.entries()) {
    await context.reportProgress(
      MEDIA_PROGRESS_SHARE +
        ((1 - MEDIA_PROGRESS_SHARE) * boardIndex) / boards.length,
    );
    await addJsonEntry(getBoardPath(boardIndex), formatBoard(board, index));
  }

  const placedIds = listPlacedButtonIds(boards);
  const unplacedIds = buttons
    .map(({ id }) => id)
    .filter(id => !placedIds.has(id));
  // An archive needs a root board, even that of an empty setup.
  if (unplacedIds.length > 0 || boards.length === 0) {
    const id = `unplaced-${timestamp}`;
    boardPathsById.set(id, UNPLACED_BOARD_PATH);
    await addJsonEntry(
      UNPLACED_BOARD_PATH,
      formatUnplacedBoard({ id, name }, unplacedIds, index),
    );
  }

  const [firstPath] = boardPathsById.values();
  await addJsonEntry(MANIFEST_PATH, {
    format: OBF_FORMAT,
    root: boardPathsById.get(settings?.startBoardId ?? '') ?? firstPath,
    paths: {
      boards: Object.fromEntries(boardPathsById),
      images: listMediaPaths(descriptionsById, 'image'),
      sounds: listMediaPaths(descriptionsById, 'audio'),
    },
  });
  await zip.close();
  return { missingMediaCount };
}
