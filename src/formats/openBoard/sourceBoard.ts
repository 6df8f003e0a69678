import { ImportError } from '../importError';
import type { MediaIndex, ResolvedMedia } from './obfMedia';
import { type ObfBoard, obfBoardSchema, type ObfButton } from './obfSchema';

export interface SourceButton {
  fields: ObfButton;
  /** Why the button is not imported. */
  exclusion: 'hiddenButtons' | 'actionButtons' | null;
  image: ResolvedMedia | null;
  sound: ResolvedMedia | null;
}

/** A board of the file with its media resolved. */
export interface SourceBoard {
  fields: ObfBoard;
  /** The archive entry's name; null for a single .obf file. */
  path: string | null;
  buttons: SourceButton[];
}

/** CoughDrop also writes an action such as ":clear" or "+s" as the vocalization. */
const ACTION_VOCALIZATION = /^(?::[a-z]|\+)\S*$/;

function getExclusion(button: ObfButton): SourceButton['exclusion'] {
  if (button.hidden === true || button.hidden === 'true') {
    return 'hiddenButtons';
  }
  const isAction =
    button.action ||
    button.actions?.length ||
    (!button.ext_sayso && ACTION_VOCALIZATION.test(button.vocalization ?? ''));
  return isAction ? 'actionButtons' : null;
}

/** Adds the board's `images` and `sounds` to `mediaIndex`, and resolves the media of its buttons. */
export async function readSourceBoard(
  json: unknown,
  path: string | null,
  mediaIndex: MediaIndex,
): Promise<SourceBoard> {
  const board = obfBoardSchema.safeParse(json).data;
  if (!board) {
    throw new ImportError('damaged');
  }
  const { images = [], sounds = [], ...fields } = board;
  for (const record of images) {
    await mediaIndex.addRecord('image', record);
  }
  for (const record of sounds) {
    await mediaIndex.addRecord('audio', record);
  }
  const buttons: SourceButton[] = [];
  for (const button of (fields.buttons ?? []).filter(value => value !== null)) {
    const exclusion = getExclusion(button);
    buttons.push({
      fields: button,
      exclusion,
      image: exclusion
        ? null
        : await mediaIndex.resolveMedia('image', button.image_id),
      sound: exclusion
        ? null
        : await mediaIndex.resolveMedia('audio', button.sound_id),
    });
  }
  return { fields, path, buttons };
}
