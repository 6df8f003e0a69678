/** Returns `path` without "." and ".." segments, with "/" as its only separator and none leading. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize('NFC').split(/[\\/]/)) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

/** Looks `path` up from the archive's root, as the format defines, then from the board that mentions it. */
export function findByPath<Item>(
  itemsByPath: ReadonlyMap<string | null, Item>,
  path: string | undefined,
  boardPath: string | null,
): Item | undefined {
  return path
    ? (itemsByPath.get(normalizePath(path)) ??
        itemsByPath.get(normalizePath(`${boardPath ?? ''}/../${path}`)))
    : undefined;
}
