import { normalizeForSearch } from './text';

export const MAX_TEXT_LENGTH = 60;
export const MAX_SPOKEN_TEXT_LENGTH = 200;
export const MAX_RECORDING_MS = 10_000;

export interface Button {
  id: string;
  text: string;
  /** Spoken instead of `text` unless empty. */
  spokenText: string;
  /** A file name in the media directory, never a path. */
  imageUri: string | null;
  /** 0 without an image. */
  imageWidth: number;
  imageHeight: number;
  /** Upper-case `#RRGGBB`. */
  bgColor: string;
  /** A file name in the media directory, never a path. */
  recordingUri: string | null;
  recordingMs: number | null;
  /** The board that the Player opens after this button has been pressed. */
  nextBoardId: string | null;
  createdAt: string;
  updatedAt: string;
}

export function getSpeechText(
  button: Pick<Button, 'text' | 'spokenText'>,
): string {
  return button.spokenText.trim() || button.text.trim();
}

export function listMediaFileNames(buttons: readonly Button[]): Set<string> {
  return new Set(
    buttons
      .flatMap(button => [button.imageUri, button.recordingUri])
      .filter(fileName => fileName !== null),
  );
}

export interface ButtonIndexEntry {
  button: Button;
  searchKey: string;
}

function compareEntries(a: ButtonIndexEntry, b: ButtonIndexEntry): number {
  if (a.searchKey === b.searchKey) {
    return 0;
  }
  return a.searchKey < b.searchKey ? -1 : 1;
}

export function createIndexEntry(button: Button): ButtonIndexEntry {
  return {
    button,
    searchKey: normalizeForSearch(`${button.text} ${button.spokenText}`),
  };
}

export function sortIndexEntries(
  entries: readonly ButtonIndexEntry[],
): ButtonIndexEntry[] {
  return [...entries].sort(compareEntries);
}

/** Returns the buttons whose text or spoken text contains `query`, in index order. */
export function searchButtons(
  index: readonly ButtonIndexEntry[],
  query: string,
): Button[] {
  const queryKey = normalizeForSearch(query);
  return index
    .filter(entry => entry.searchKey.includes(queryKey))
    .map(entry => entry.button);
}
