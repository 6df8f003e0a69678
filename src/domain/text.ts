export function countCodePoints(text: string): number {
  return [...text].length;
}

export function isWithinLength(text: string, maxCodePoints: number): boolean {
  return text.length <= maxCodePoints || countCodePoints(text) <= maxCodePoints;
}

/** Shortens `text` to `maxCodePoints` without splitting a surrogate pair. */
export function truncateText(text: string, maxCodePoints: number): string {
  return isWithinLength(text, maxCodePoints)
    ? text
    : [...text].slice(0, maxCodePoints).join('');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns a search key that ignores case, accents, ligatures, apostrophe style and spacing. */
export function normalizeForSearch(text: string): string {
  return collapseWhitespace(removeAccents(text.toLowerCase()))
    .replace(/œ/g, 'oe')
    .replace(/[‘’]/g, "'");
}
