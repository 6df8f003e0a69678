import type { Button } from '../../domain/button';
import { ensureVisibleContent } from '../importedText';
import type { ExportContext } from '../io';
import {
  type AcceptedMedia,
  acceptMedia,
  type MediaDescription,
  type MediaKind,
} from './acceptMedia';

export interface ExportedMedia {
  /** The buttons with media ids in place of file names. */
  buttons: Button[];
  descriptionsById: Map<string, MediaDescription>;
  missingMediaCount: number;
}

function listMediaKinds(buttons: readonly Button[]): Map<string, MediaKind> {
  const kindsByFileName = new Map<string, MediaKind>();
  for (const { imageUri, recordingUri } of buttons) {
    if (imageUri !== null) {
      kindsByFileName.set(imageUri, 'image');
    }
    if (recordingUri !== null) {
      kindsByFileName.set(recordingUri, 'audio');
    }
  }
  return kindsByFileName;
}

function replaceFileNames(
  button: Button,
  idsByFileName: Map<string | null, string>,
): Button {
  const imageUri = idsByFileName.get(button.imageUri) ?? null;
  const recordingUri = idsByFileName.get(button.recordingUri) ?? null;
  return ensureVisibleContent({
    ...button,
    imageUri,
    recordingUri,
    ...(imageUri === null && { imageWidth: 0, imageHeight: 0 }),
    ...(recordingUri === null && { recordingMs: null }),
  });
}

/**
 * Passes each media file of `buttons` to `writeMedia`, one at a time. A missing
 * or unreadable file is left out, and so are the references to it.
 */
export async function exportMedia(
  buttons: readonly Button[],
  context: ExportContext,
  writeMedia: (id: string, media: AcceptedMedia) => Promise<void>,
): Promise<ExportedMedia> {
  const files = [...listMediaKinds(buttons)];
  const idsByFileName = new Map<string | null, string>();
  const descriptionsById = new Map<string, MediaDescription>();
  for (const [index, [fileName, kind]] of files.entries()) {
    await context.reportProgress(index / files.length);
    const bytes = await context.readMedia(fileName);
    const media = bytes && acceptMedia(bytes, kind);
    if (media) {
      const id = `${kind}-${index + 1}`;
      await writeMedia(id, media);
      idsByFileName.set(fileName, id);
      descriptionsById.set(id, media.description);
    }
  }
  return {
    buttons: buttons.map(button => replaceFileNames(button, idsByFileName)),
    descriptionsById,
    missingMediaCount: files.length - descriptionsById.size,
  };
}
