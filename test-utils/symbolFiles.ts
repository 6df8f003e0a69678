import type { Button } from '../src/domain/button';
import type { SkinTone } from '../src/domain/settings';
import { loadSymbolCatalog } from '../src/services/symbolCatalog';
import type { FakeServices } from './createFakeServices';

export const JUICE_ID = '1F9C3';
export const MILK_ID = '1F95B';
export const WOMAN_ID = '1F469';

export async function getSymbolSvg(
  symbolId: string,
  skinTone?: SkinTone,
): Promise<string> {
  return (await loadSymbolCatalog('en')).getSymbol(symbolId, skinTone).svg;
}

/** Returns the stored image of `button` as text, or null without one. */
export function readButtonSvg(
  { fileSystem }: FakeServices,
  { imageUri }: Button,
): string | null {
  return (
    imageUri &&
    Buffer.from(
      fileSystem.getBytes(`${fileSystem.mediaDirectory}/${imageUri}`),
    ).toString()
  );
}
