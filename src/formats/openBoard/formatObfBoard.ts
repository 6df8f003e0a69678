import type { Board } from '../../domain/board';
import { type Button, MAX_RECORDING_MS } from '../../domain/button';
import type { MediaDescription } from '../media/acceptMedia';
import { formatObfColor } from './obfColor';
import {
  type BoardExtension,
  type ButtonExtension,
  OBF_FORMAT,
} from './obfSchema';

const BOARD_COLUMN_COUNT = 2;
const UNPLACED_COLUMN_COUNT = 8;

/** What the boards of one archive refer to. */
export interface ArchiveIndex {
  locale: string;
  /** The buttons' media references are media ids. */
  buttonsById: Map<string | null, Button>;
  mediaById: Map<string | null, MediaDescription>;
  boardPathsById: Map<string, string>;
}

export function getMediaPath(
  id: string,
  { kind, extension }: MediaDescription,
): string {
  return `${kind === 'image' ? 'images' : 'sounds'}/${id}.${extension}`;
}

function formatButton(button: Button, index: ArchiveIndex) {
  const { id, nextBoardId } = button;
  const extension: ButtonExtension = {
    id,
    createdAt: button.createdAt,
    updatedAt: button.updatedAt,
    imageWidth: button.imageWidth,
    imageHeight: button.imageHeight,
    recordingMs: button.recordingMs,
  };
  return {
    id,
    label: button.text,
    vocalization: button.spokenText || undefined,
    background_color: formatObfColor(button.bgColor),
    image_id: button.imageUri ?? undefined,
    sound_id: button.recordingUri ?? undefined,
    load_board: nextBoardId
      ? { id: nextBoardId, path: index.boardPathsById.get(nextBoardId) }
      : undefined,
    ext_sayso: extension,
  };
}

function formatMediaRecords(
  buttons: readonly Button[],
  key: 'imageUri' | 'recordingUri',
  index: ArchiveIndex,
) {
  const buttonsByMediaId = new Map(
    buttons.map(button => [button[key], button]),
  );
  return [...buttonsByMediaId].flatMap(([id, { recordingMs }]) => {
    const media = index.mediaById.get(id);
    if (id === null || !media) {
      return [];
    }
    const dimensions =
      media.kind === 'image'
        ? { width: media.width, height: media.height }
        : { duration: Math.ceil((recordingMs || MAX_RECORDING_MS) / 1000) };
    return {
      id,
      path: getMediaPath(id, media),
      content_type: media.mime,
      ...dimensions,
    };
  });
}

function formatContent(
  cellIds: Board['slotButtonIds'],
  columns: number,
  index: ArchiveIndex,
) {
  const buttons = [...new Set(cellIds)].flatMap(
    id => index.buttonsById.get(id) ?? [],
  );
  const rows = Math.max(1, Math.ceil(cellIds.length / columns));
  const order = Array.from({ length: rows }, (_row, rowIndex) =>
    Array.from(
      { length: columns },
      (_cell, columnIndex) => cellIds[rowIndex * columns + columnIndex] ?? null,
    ),
  );
  return {
    format: OBF_FORMAT,
    locale: index.locale,
    buttons: buttons.map(button => formatButton(button, index)),
    grid: { rows, columns, order },
    images: formatMediaRecords(buttons, 'imageUri', index),
    sounds: formatMediaRecords(buttons, 'recordingUri', index),
  };
}

export function formatBoard(board: Board, index: ArchiveIndex) {
  const { id, name, mode, sortIndex, createdAt, updatedAt } = board;
  const extension: BoardExtension = {
    id,
    mode,
    sortIndex,
    createdAt,
    updatedAt,
  };
  return {
    id,
    name,
    ...formatContent(board.slotButtonIds, BOARD_COLUMN_COUNT, index),
    ext_sayso: extension,
  };
}

/** The format has no button library, so buttons that are on no board travel on a board of their own. */
export function formatUnplacedBoard(
  { id, name }: Pick<Board, 'id' | 'name'>,
  buttonIds: string[],
  index: ArchiveIndex,
) {
  return {
    id,
    name,
    ...formatContent(buttonIds, UNPLACED_COLUMN_COUNT, index),
    ext_sayso_unplaced_buttons: true,
  };
}
