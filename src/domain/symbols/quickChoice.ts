import { pickDistinctColor } from '../color';
import type { ButtonFinder, ButtonPlan, Picture } from './buttonPlan';
import type { SymbolCatalog } from './catalog';

export interface ChoiceEntry {
  text: string;
  /** Null until the carer chooses one. */
  picture: Picture | null;
}

export const EMPTY_ENTRY: ChoiceEntry = { text: '', picture: null };
const MIN_WORD_COUNT = 2;

export function hasText({ text }: Pick<ChoiceEntry, 'text'>): boolean {
  return text.trim() !== '';
}

/** A suggested symbol belongs to the previous text, so it is dropped. */
export function changeEntryText(entry: ChoiceEntry, text: string): ChoiceEntry {
  return {
    text,
    picture: entry.picture?.kind === 'symbol' ? null : entry.picture,
  };
}

/** Returns why `entries` cannot become a board, or null. */
export function findEntryProblem(
  entries: readonly ChoiceEntry[],
): 'tooFewWords' | 'pictureWithoutWord' | null {
  if (entries.filter(hasText).length < MIN_WORD_COUNT) {
    return 'tooFewWords';
  }
  return entries.some(
    entry => !hasText(entry) && entry.picture?.kind === 'file',
  )
    ? 'pictureWithoutWord'
    : null;
}

/** Two choices with the same picture look identical to a non-reader, so `usedSvgs` are skipped. */
function preselectPicture(
  text: string,
  catalog: SymbolCatalog | null,
  usedSvgs: readonly string[],
): Picture {
  const symbolId = catalog?.search(text).confidentSymbolId;
  const svg = symbolId && catalog.getSymbol(symbolId).svg;
  return svg && !usedSvgs.includes(svg)
    ? { kind: 'symbol', svg }
    : { kind: 'none' };
}

function listSvgs(items: readonly Pick<ChoiceEntry, 'picture'>[]): string[] {
  return items.flatMap(({ picture }) =>
    picture?.kind === 'symbol' ? picture.svg : [],
  );
}

/** Returns one plan for each entry. Without `catalog`, no symbol is preselected. */
export function planChoices(
  entries: readonly ChoiceEntry[],
  findButton: ButtonFinder,
  catalog: SymbolCatalog | null,
): ButtonPlan[] {
  const savedButtons = entries.map(entry => findButton(entry.text));
  const savedColors = savedButtons.flatMap(button => button?.bgColor ?? []);
  const plans: ButtonPlan[] = [];
  entries.forEach((entry, entryIndex) => {
    const savedButton = savedButtons[entryIndex];
    const usedColors = [...savedColors, ...plans.map(plan => plan.bgColor)];
    const usedSvgs = listSvgs([...entries, ...plans]);
    plans.push({
      text: entry.text,
      bgColor: savedButton?.bgColor ?? pickDistinctColor(usedColors),
      savedButton,
      picture:
        entry.picture ??
        (savedButton ? null : preselectPicture(entry.text, catalog, usedSvgs)),
    });
  });
  return plans;
}
