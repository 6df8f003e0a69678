import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pressButtons } from './app';

/** Presses the button that opens the file chooser, and chooses a file holding `content`. */
export async function uploadFile(
  page: Page,
  buttonName: string,
  content: string | Uint8Array,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'file', mimeType: '', buffer });
}

/** Presses the buttons that share a file, and returns its content. */
export async function downloadFile(
  page: Page,
  ...buttonNames: string[]
): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButtons(page, ...buttonNames);
  return readFileSync(await (await download).path());
}

/** Draws a JPEG landscape or, as a PNG, a black-outlined star on a transparent ground. */
export async function drawPicture(
  page: Page,
  options: { width: number; height: number; format: 'jpeg' | 'png' },
): Promise<Buffer> {
  const dataUrl = await page.evaluate(({ width, height, format }) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    const context = canvas.getContext('2d')!;
    const fillPath = (color: string, path: string) => {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    };
    const star = 'M50 8 61 38 93 39 68 59 77 90 50 72 23 90 32 59 7 39 39 38Z';
    context.scale(width / 100, height / 100);
    if (format === 'jpeg') {
      fillPath('#7CC4F2', 'M0 0H100V100H0Z');
      fillPath('#64748B', 'M0 70 30 25 52 58 70 38 100 72V100H0Z');
      fillPath('#4D9A4F', 'M0 78Q40 60 100 82V100H0Z');
    } else {
      fillPath('#FACC15', star);
      context.lineWidth = 3;
      context.stroke(new Path2D(star));
    }
    return canvas.toDataURL(`image/${format}`);
  }, options);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
