/** Native base64 conversion, about 30 times as fast as JavaScript on Hermes. */
export interface Base64Codec {
  encode(bytes: Uint8Array): string;
  /** `text` must be standard base64 without whitespace. */
  decode(text: string): Uint8Array;
}
