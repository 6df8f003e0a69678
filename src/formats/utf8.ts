// Hermes provides both classes, but React Native's type declarations omit them.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array, options?: { stream: boolean }): string };

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** The decoder drops a byte-order mark and throws on invalid UTF-8. */
export function createUtf8Decoder() {
  return new TextDecoder('utf-8', { fatal: true });
}

/** Drops a byte-order mark and replaces invalid sequences with U+FFFD. */
export function decodeUtf8Lossy(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: false }).decode(bytes);
}
