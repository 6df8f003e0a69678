import type { ImageFile } from '../domain/buttonDraft';
import { SYMBOL_SIZE } from '../domain/symbols/symbol';
import { encodeUtf8 } from '../formats/utf8';
import type { Services } from './services';

/** Writes `svg` to the cache as a draft image. */
export async function writeSymbolFile(
  { fileSystem, mediaLibrary }: Services,
  svg: string,
): Promise<ImageFile> {
  const path = mediaLibrary.createCachePath('symbol.svg');
  await fileSystem.writeBytes(path, encodeUtf8(svg));
  return { path, width: SYMBOL_SIZE, height: SYMBOL_SIZE };
}
