import type { Button } from '../button';
import type { ImageFile } from '../buttonDraft';
import { collapseWhitespace, normalizeForSearch } from '../text';

export type Picture =
  | { kind: 'none' }
  | { kind: 'symbol'; svg: string }
  | { kind: 'file'; image: ImageFile };

/** A slot of a board that has not been saved yet. */
export interface ButtonPlan {
  text: string;
  bgColor: string;
  /** The saved button with the same text. */
  savedButton: Button | undefined;
  /** Null reuses `savedButton`. Any other value makes a new button, or a copy of `savedButton`. */
  picture: Picture | null;
}

/** Returns a function that finds the newest of `buttons` with a given text, preferring the same accents. */
export function createButtonFinder(buttons: readonly Button[]) {
  const buttonsByText = new Map(
    buttons.map(button => [button.text.toLowerCase(), button]),
  );
  const buttonsBySearchKey = new Map(
    buttons.map(button => [normalizeForSearch(button.text), button]),
  );
  return (text: string): Button | undefined => {
    const searchKey = normalizeForSearch(text);
    return searchKey === ''
      ? undefined
      : (buttonsByText.get(collapseWhitespace(text).toLowerCase()) ??
          buttonsBySearchKey.get(searchKey));
  };
}

export type ButtonFinder = ReturnType<typeof createButtonFinder>;
