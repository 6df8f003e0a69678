export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_MEGABYTES = 25;
export const MAX_MEDIA_BYTES = MAX_MEDIA_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_JSON_DEPTH = 32;
export const MAX_ID_LENGTH = 200;
/** Both archive limits stay within what a zip holds without the Zip64 extension. */
export const MAX_ARCHIVE_ENTRY_COUNT = 60_000;
export const MAX_ARCHIVE_MEGABYTES = 2000;
/** A board entry may hold all of its media inline. */
export const MAX_ARCHIVE_ENTRY_MEGABYTES = 50;
