import {
  type Button,
  MAX_SPOKEN_TEXT_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../domain/button';
import { collapseWhitespace, isWithinLength } from '../../domain/text';
import type { Omissions } from '../importedSetup';
import { ensureVisibleContent, shortenText } from '../importedText';
import type { ImportContext } from '../io';
import { resolveImageSize } from '../media/imageSize';
import { parseObfColor } from './obfColor';
import type { ObfButton } from './obfSchema';
import type { SourceButton } from './sourceBoard';

export interface LinkTarget {
  boardId: string;
  name: string;
}

interface ConvertedButton {
  button: Button;
  omissionKinds: (keyof Omissions)[];
}

/** True when the button has something to show or say, apart from a link. */
export function hasOwnContent({ fields, image, sound }: SourceButton): boolean {
  return Boolean(
    fields.label?.trim() ||
    fields.vocalization?.trim() ||
    image?.stored ||
    sound?.stored,
  );
}

/** A label that is too long to show is still spoken in full. */
function getTexts({ label = '', vocalization = '', ext_sayso }: ObfButton) {
  const text = ext_sayso ? label : collapseWhitespace(label);
  const speech = ext_sayso ? vocalization : collapseWhitespace(vocalization);
  if (!isWithinLength(text, MAX_TEXT_LENGTH)) {
    return { text, spokenText: speech || text };
  }
  return { text, spokenText: ext_sayso || speech !== text ? speech : '' };
}

function listOmissionKinds(
  { fields, image, sound }: SourceButton,
  target: LinkTarget | undefined,
): (keyof Omissions)[] {
  const kinds: (keyof Omissions)[] = [];
  if (image && !image.stored) {
    kinds.push(image.isOnline ? 'onlinePictures' : 'missingPictures');
  }
  if (sound && !sound.stored) {
    kinds.push(sound.isOnline ? 'onlineSounds' : 'missingSounds');
  }
  if (!target && Object.values(fields.load_board ?? {}).some(Boolean)) {
    kinds.push('brokenLinks');
  }
  return kinds;
}

/** `target` is the imported board that the button's link leads to. */
export function convertButton(
  source: SourceButton,
  target: LinkTarget | undefined,
  { createId, timestamp }: ImportContext,
): ConvertedButton {
  const { fields, sound } = source;
  const extension = fields.ext_sayso;
  const image = source.image?.stored;
  const { text, spokenText } = hasOwnContent(source)
    ? getTexts(fields)
    : { text: target?.name ?? '', spokenText: '' };
  const recordingMs = extension
    ? extension.recordingMs
    : (sound?.durationMs ?? null);
  const button = ensureVisibleContent({
    id: extension?.id ?? createId(),
    text: shortenText(text, MAX_TEXT_LENGTH),
    spokenText: shortenText(spokenText, MAX_SPOKEN_TEXT_LENGTH),
    imageUri: image?.fileName ?? null,
    // The format's own width and height are often those of a cell, not of the picture.
    ...resolveImageSize(image, extension),
    bgColor: parseObfColor(fields.background_color),
    recordingUri: sound?.stored?.fileName ?? null,
    recordingMs: sound?.stored ? recordingMs : null,
    nextBoardId: target?.boardId ?? null,
    createdAt: extension?.createdAt ?? timestamp,
    updatedAt: extension?.updatedAt ?? timestamp,
  });
  const omissionKinds = listOmissionKinds(source, target);
  if (
    !isWithinLength(text, MAX_TEXT_LENGTH) ||
    !isWithinLength(spokenText, MAX_SPOKEN_TEXT_LENGTH)
  ) {
    omissionKinds.push('shortenedTexts');
  }
  return { button, omissionKinds };
}
