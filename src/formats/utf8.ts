export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** The decoder drops a byte-order mark and throws on invalid UTF-8. */
export function createUtf8Decoder() {
  return new TextDecoder('utf-8', { fatal: true });
}

/** Drops a byte-order mark and replaces invalid sequences with U+FFFD. */
export function decodeUtf8Lossy(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
