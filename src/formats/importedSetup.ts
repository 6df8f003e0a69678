import type { BoardGroup } from '../domain/boardSelection';
import type { PortableSettings } from '../domain/settings';
import type { Setup } from '../domain/setup';

export const NO_OMISSIONS = {
  /** Buttons whose picture is only a URL or a name in another app's symbol set. */
  onlinePictures: 0,
  /** Buttons whose picture is absent from the file or unreadable. */
  missingPictures: 0,
  onlineSounds: 0,
  missingSounds: 0,
  /** Buttons that type a letter or run a command. */
  actionButtons: 0,
  hiddenButtons: 0,
  /** Buttons with nothing to show, say or open. */
  blankButtons: 0,
  /** Buttons that open a board that is not imported. */
  brokenLinks: 0,
  /** Boards that are listed but absent, or that have no usable button. */
  skippedBoards: 0,
  shortenedTexts: 0,
};

/** Counts of what could not be imported, by kind. */
export type Omissions = typeof NO_OMISSIONS;

export interface ImportedSetup {
  format: 'bundle' | 'openBoard';
  /** Its media has been stored, and is referenced by file name. */
  setup: Setup;
  /** Present only in the bundle of a whole setup. */
  settings: PortableSettings | null;
  /** One for each board of the file, in order. */
  groups: BoardGroup[];
  omissions: Omissions;
}
