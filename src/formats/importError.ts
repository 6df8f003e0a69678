export type ImportErrorReason =
  /** Neither a bundle nor Open Board Format. */
  | 'unknownFormat'
  /** Cut short or corrupted. */
  | 'damaged'
  /** A bundle whose `formatVersion` is not 1. */
  | 'unknownVersion'
  /** A button, board or media record breaks a rule. Has `itemName`. */
  | 'invalidItem'
  /** Refers to a button, board or media item that is absent. Has `itemName`. */
  | 'brokenReference'
  /** A picture or recording is unreadable or of another type than it claims. Has `itemName`. */
  | 'invalidMedia'
  /** Has `itemName`, and `limit` in characters. */
  | 'textTooLong'
  /** One media item or archive entry. Has `limit` in megabytes. */
  | 'itemTooLarge'
  /** The unpacked archive. Has `limit` in megabytes. */
  | 'archiveTooLarge'
  /** Has `limit` in archive entries. */
  | 'tooManyEntries'
  /** Has `limit` in levels. */
  | 'nestedTooDeeply'
  /** An Open Board Format file with no button that Sayso can use. */
  | 'noButtons';

export interface ImportErrorDetails {
  /** The text of the button or the name of the board; a position such as "#3" without one. */
  itemName?: string;
  limit?: number;
}

/** The file was refused because of its content. */
export class ImportError extends Error {
  readonly itemName?: string;
  readonly limit?: number;

  constructor(
    readonly reason: ImportErrorReason,
    details: ImportErrorDetails = {},
  ) {
    super(`Import refused: reason "${reason}", ${JSON.stringify(details)}`);
    this.name = 'ImportError';
    this.itemName = details.itemName;
    this.limit = details.limit;
  }
}
