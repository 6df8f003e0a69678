import type { ImportedSetup } from '../importedSetup';
import { ImportError } from '../importError';
import type { ByteSource, ImportContext } from '../io';
import type { MediaKind } from '../media/acceptMedia';
import {
  checkMediaSize,
  importMedia,
  type StoredMedia,
} from '../media/importMedia';
import { createUtf8Decoder } from '../utf8';
import type { ZipEntry } from '../zip/zipDirectory';
import { openZip, type ZipReader } from '../zip/zipReader';
import { findByPath, normalizePath } from './archivePaths';
import { convertBoards } from './convertBoards';
import { createMediaIndex, type FindArchiveMedia } from './obfMedia';
import {
  MANIFEST_PATH,
  type ObfManifest,
  obfManifestSchema,
} from './obfSchema';
import { readSourceBoard, type SourceBoard } from './sourceBoard';

/** The macOS archiver adds such a twin for each file. */
const RESOURCE_FORK_PATH = /(?:^|\/)\._[^/]*$/;

/** Keys the entries by their path from the manifest, which is in a subdirectory when a folder was zipped. */
function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const pathEntries = entries
    .map(entry => [normalizePath(entry.name), entry] as const)
    .filter(([path]) => !RESOURCE_FORK_PATH.test(path));
  const [manifestPath = MANIFEST_PATH] = pathEntries
    .map(([path]) => path)
    .filter(path => `/${path}`.endsWith(`/${MANIFEST_PATH}`))
    .sort((a, b) => a.length - b.length);
  const rootDirectory = manifestPath.slice(0, -MANIFEST_PATH.length);
  return new Map(
    pathEntries.map(([path, entry]) => [
      path.startsWith(rootDirectory) ? path.slice(rootDirectory.length) : path,
      entry,
    ]),
  );
}

async function readJsonEntry(
  zip: ZipReader,
  entry: ZipEntry,
): Promise<unknown> {
  const bytes = await zip.readEntry(entry);
  try {
    return JSON.parse(createUtf8Decoder().decode(bytes));
  } catch {
    throw new ImportError('damaged');
  }
}

/** The root board comes first, then the manifest's boards, then any that it does not list. */
function listBoardPaths(
  { root, paths }: ObfManifest,
  entryPaths: string[],
): string[] {
  const listedPaths = [root, ...Object.values(paths?.boards ?? {})].flatMap(
    path => (path ? normalizePath(path) : []),
  );
  return [
    ...new Set([
      ...listedPaths,
      ...entryPaths.filter(path => /\.obf$/i.test(path)),
    ]),
  ];
}

/** Returns, for a board's path, the finder of its media. Each entry is stored at most once a kind. */
function createMediaFinders(
  zip: ZipReader,
  entriesByPath: Map<string, ZipEntry>,
  { paths }: ObfManifest,
  context: ImportContext,
): (boardPath: string) => FindArchiveMedia {
  const manifestPaths = {
    image: new Map(Object.entries(paths?.images ?? {})),
    audio: new Map(Object.entries(paths?.sounds ?? {})),
  };
  const importedEntries = {
    image: new Map<ZipEntry, StoredMedia | null>(),
    audio: new Map<ZipEntry, StoredMedia | null>(),
  };

  async function importEntry(entry: ZipEntry, kind: MediaKind) {
    if (!importedEntries[kind].has(entry)) {
      checkMediaSize(entry.size);
      const bytes = await zip.readEntry(entry);
      importedEntries[kind].set(entry, await importMedia(bytes, kind, context));
    }
    return importedEntries[kind].get(entry) ?? null;
  }

  return boardPath => async (kind, id, path) => {
    const entry =
      findByPath(entriesByPath, path, boardPath) ??
      findByPath(entriesByPath, manifestPaths[kind].get(id), null);
    return entry ? importEntry(entry, kind) : null;
  };
}

export async function readObz(
  source: ByteSource,
  context: ImportContext,
): Promise<ImportedSetup> {
  const zip = await openZip(source, context.reportProgress);
  const entriesByPath = indexEntries(zip.entries);
  const manifestEntry = entriesByPath.get(MANIFEST_PATH);
  const manifestJson =
    manifestEntry && (await readJsonEntry(zip, manifestEntry));
  const manifest = obfManifestSchema.safeParse(manifestJson).data ?? {};
  const getMediaFinder = createMediaFinders(
    zip,
    entriesByPath,
    manifest,
    context,
  );
  const boardPaths = listBoardPaths(manifest, [...entriesByPath.keys()]);

  const boards: SourceBoard[] = [];
  for (const path of boardPaths) {
    const entry = entriesByPath.get(path);
    if (entry) {
      const json = await readJsonEntry(zip, entry);
      const mediaIndex = createMediaIndex(context, getMediaFinder(path));
      boards.push(await readSourceBoard(json, path, mediaIndex));
    }
  }
  if (boards.length === 0) {
    throw new ImportError('unknownFormat');
  }
  return convertBoards(boards, boardPaths.length - boards.length, context);
}
