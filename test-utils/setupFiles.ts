import { createPngBytes } from './mediaBytes';
import { toBase64 } from './transfer';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';
const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

interface BundleChanges {
  root?: object;
  button?: object;
  board?: object;
  media?: object;
}

/** A bundle with exactly the specification's fields: one board, one button and its picture. */
export function createBundle({
  root,
  button,
  board,
  media,
}: BundleChanges = {}) {
  return {
    formatVersion: 1,
    exportedAt: TIMESTAMP,
    buttons: [
      {
        id: 'b1',
        text: 'Juice',
        imageUri: 'm1',
        imageWidth: 3,
        imageHeight: 2,
        bgColor: '#FDBA74',
        recordingUri: null,
        recordingMs: null,
        ...timestamps,
        ...button,
      },
    ],
    boards: [
      {
        id: 'd1',
        name: 'Drinks',
        layout: 2,
        mode: 'free',
        slotButtonIds: ['b1', null],
        sortIndex: 0,
        ...timestamps,
        ...board,
      },
    ],
    media: [
      {
        id: 'm1',
        kind: 'image',
        mime: 'image/png',
        base64: toBase64(createPngBytes()),
        ...media,
      },
    ],
    ...root,
  };
}

/**
 * An Open Board Format board whose grid lists `buttons` in one row. A string is
 * a label, and ids default to 1, 2 and so on.
 */
export function createObf(buttons: (string | object)[], fields: object = {}) {
  const records = buttons.map((button, index) => ({
    id: index + 1,
    ...(typeof button === 'string' ? { label: button } : button),
  }));
  return {
    format: 'open-board-0.1',
    id: 'main',
    name: 'Main',
    buttons: records,
    grid: {
      rows: 1,
      columns: records.length,
      order: [records.map(({ id }) => id)],
    },
    ...fields,
  };
}

export function toDataUri(mime: string, bytes: Uint8Array): string {
  return `data:${mime};base64,${toBase64(bytes)}`;
}
