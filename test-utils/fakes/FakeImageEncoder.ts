import type { FileSystem } from '../../src/services/fileSystem';
import type {
  EncodingOptions,
  ImageEncoder,
} from '../../src/services/imageEncoder';

/** Records each request and copies the source unchanged. */
export class FakeImageEncoder implements ImageEncoder {
  readonly requests: EncodingOptions[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async encodeImage(
    sourcePath: string,
    outputPath: string,
    options: EncodingOptions,
  ) {
    this.requests.push(options);
    await this.fileSystem.copyFile(sourcePath, outputPath);
  }
}
