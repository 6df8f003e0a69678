import { type Board, resizeSlots } from '../src/domain/board';
import type { Button } from '../src/domain/button';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

/** The id defaults to `button-<text>`. */
export function createButton(fields: Partial<Button> = {}): Button {
  const text = fields.text ?? 'Juice';
  return {
    id: `button-${text}`,
    text,
    spokenText: '',
    imageUri: null,
    imageWidth: 0,
    imageHeight: 0,
    bgColor: '#FDBA74',
    recordingUri: null,
    recordingMs: null,
    nextBoardId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** The id defaults to `board-<name>`, and the layout to the smallest that holds `slotButtons`. */
export function createBoard(
  slotButtons: (Button | null)[],
  fields: Partial<Board> = {},
): Board {
  const name = fields.name ?? 'Drinks';
  const layout = fields.layout ?? (slotButtons.length > 2 ? 4 : 2);
  return {
    id: `board-${name}`,
    name,
    layout,
    mode: 'free',
    slotButtonIds: resizeSlots(
      slotButtons.map(button => button?.id ?? null),
      layout,
    ),
    sortIndex: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}
