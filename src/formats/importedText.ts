import { deriveBoardName } from '../domain/board';
import { type Button, MAX_TEXT_LENGTH } from '../domain/button';
import { isWithinLength, truncateText } from '../domain/text';

const ELLIPSIS = '…';
const SOUND_SYMBOL = '♪';

/** Returns `text`, or its start and an ellipsis when it exceeds `maxCodePoints`. */
export function shortenText(text: string, maxCodePoints: number): string {
  return isWithinLength(text, maxCodePoints)
    ? text
    : `${truncateText(text, maxCodePoints - 1).trimEnd()}${ELLIPSIS}`;
}

export function isBlankButton(
  button: Pick<Button, 'text' | 'imageUri'>,
): boolean {
  return button.imageUri === null && button.text.trim() === '';
}

/** Gives a button without text or picture a text, in no particular language. */
export function ensureVisibleContent(button: Button): Button {
  if (!isBlankButton(button)) {
    return button;
  }
  const text =
    shortenText(button.spokenText.trim(), MAX_TEXT_LENGTH) ||
    (button.recordingUri === null ? ELLIPSIS : SOUND_SYMBOL);
  return { ...button, text };
}

/** Returns a non-empty name for a board that has none. */
export function createFallbackName(buttonTexts: readonly string[]): string {
  return deriveBoardName(buttonTexts) || ELLIPSIS;
}
