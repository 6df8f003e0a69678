/** Native base64 conversion, about 30 times as fast as JavaScript on Hermes. */
export interface Base64Codec {
  encode(bytes: Uint8Array): string;
  /** Throws on, or skips, a character outside the standard base64 alphabet. */
  decode(text: string): Uint8Array;
}
