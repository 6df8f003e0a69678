import type { Size } from '../domain/geometry';

export interface EncodingOptions {
  /** The output size in pixels. */
  size: Size;
  /** JPEG is written at 80% quality. */
  format: 'jpeg' | 'png';
}

export interface ImageEncoder {
  /** Decodes `sourcePath` and writes it to `outputPath` without metadata. */
  encodeImage(
    sourcePath: string,
    outputPath: string,
    options: EncodingOptions,
  ): Promise<void>;
}
