import { collapseWhitespace, truncateText } from '../domain/text';

/** At four UTF-8 bytes each, this leaves room for an extension in 255 bytes. */
const MAX_CODE_POINTS = 60;
const DEFAULT_FILE_NAME = 'Sayso';

/** Path and URI delimiters, control and bidirectional characters, and lone surrogates. */
const UNSAFE_CHARACTERS =
  /[\\/:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns `text` as a file name without extension that is valid on every platform and in a `file://` URI. */
export function toSafeFileName(text: string): string {
  const safeText = collapseWhitespace(
    text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '),
  );
  const fileName = truncateText(safeText, MAX_CODE_POINTS)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  return fileName || DEFAULT_FILE_NAME;
}
