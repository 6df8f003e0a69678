import { Platform } from 'react-native';
import type { Size } from '../../src/domain/geometry';
import { getFile } from './fs';

/** One character a pixel, top row first. */
export type PixelRows = string[];

export interface SavedImage {
  path: string;
  format: string;
  quality: number;
  rows: PixelRows;
}

function rotateClockwise(rows: PixelRows): PixelRows {
  return [...rows[0]].map((_, x) =>
    rows.reduce((column, row) => row[x] + column, ''),
  );
}

function resizeRows(rows: PixelRows, { width, height }: Size): PixelRows {
  return Array.from({ length: height }, (_, y) => {
    const row = rows[Math.floor((y * rows.length) / height)];
    return Array.from(
      { length: width },
      (__, x) => row[Math.floor((x * row.length) / width)],
    ).join('');
  });
}

class FakeImage {
  constructor(
    private readonly rows: PixelRows,
    private readonly savedImages: SavedImage[],
  ) {}

  private derive(rows: PixelRows) {
    return new FakeImage(rows, this.savedImages);
  }

  async resizeAsync(width: number, height: number) {
    return this.derive(resizeRows(this.rows, { width, height }));
  }

  async mirrorHorizontallyAsync() {
    return this.derive(this.rows.map(row => [...row].reverse().join('')));
  }

  async rotateAsync(degrees: number): Promise<FakeImage> {
    return degrees === 0
      ? this
      : this.derive(rotateClockwise(this.rows)).rotateAsync(degrees - 90);
  }

  async saveToFileAsync(path: string, format: string, quality: number) {
    this.savedImages.push({ path, format, quality, rows: this.rows });
  }
}

/** Fake of react-native-nitro-image's `Images`. Only iOS applies EXIF orientation on loading. */
export class FakeImages {
  /** The pixels of any file, before and after its orientation is applied. */
  storedRows: PixelRows = [];
  uprightRows: PixelRows = [];
  readonly savedImages: SavedImage[] = [];

  async loadFromFileAsync(path: string) {
    getFile(path);
    const rows = Platform.OS === 'ios' ? this.uprightRows : this.storedRows;
    return new FakeImage(rows, this.savedImages);
  }
}
