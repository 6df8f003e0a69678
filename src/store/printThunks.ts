import { type Board, getStepCaptions, type StepCaption } from '../domain/board';
import type { Button } from '../domain/button';
import { type Paper, PAPER_SIZES } from '../domain/paper';
import { toSafeFileName } from '../formats/fileName';
import { BYTES_PER_MEGABYTE } from '../formats/limits';
import { inspectImage } from '../formats/media/inspectMedia';
import type { PrintButton } from '../formats/print/printFace';
import { formatPrintHtml, type PrintPage } from '../formats/print/printHtml';
import type { PrintDocument } from '../services/printer';
import type { Services } from '../services/services';
import { selectSlotButtons } from './selectors';
import type { AppThunk } from './store';
import { createProgressReporter } from './transfer/progress';
import type { TaskOptions } from './transfer/types';

/** The platform's web view takes the whole document as one string. About 200 photos. */
export const MAX_PRINT_IMAGE_BYTES = 40 * BYTES_PER_MEGABYTE;

interface PrintRequest {
  name: string;
  boards: readonly Board[];
  paper: Paper;
  captionTexts: Record<StepCaption, string>;
}

async function sumImageBytes(
  { fileSystem, mediaLibrary }: Services,
  buttons: (Button | null)[],
): Promise<number> {
  const sizes = await Promise.all(
    buttons
      .flatMap(button => button?.imageUri ?? [])
      .map(name =>
        fileSystem.getSize(mediaLibrary.getPath(name)).catch(() => 0),
      ),
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** A picture that cannot be read is left out, and the rest of the button still prints. */
async function loadPrintButton(
  { base64, fileSystem, mediaLibrary }: Services,
  { text, bgColor, imageUri, imageWidth, imageHeight }: Button,
): Promise<PrintButton> {
  const bytes =
    imageUri === null
      ? null
      : await fileSystem
          .readBytes(mediaLibrary.getPath(imageUri))
          .catch(() => null);
  const info = bytes && inspectImage(bytes);
  const image = info && {
    dataUri: `data:${info.mime};base64,${base64.encode(bytes)}`,
    width: imageWidth,
    height: imageHeight,
  };
  return { text, bgColor, image };
}

/** Resolves with null, before reading any picture, when they exceed `MAX_PRINT_IMAGE_BYTES`. */
export function buildPrintDocument(
  { name, boards, paper, captionTexts }: PrintRequest,
  task: TaskOptions,
): AppThunk<Promise<PrintDocument | null>> {
  return async (_dispatch, getState, services) => {
    const reportProgress = createProgressReporter(task);
    const boardButtons = boards.map(board =>
      selectSlotButtons(getState(), board.slotButtonIds),
    );
    const imageBytes = await sumImageBytes(services, boardButtons.flat());
    if (imageBytes > MAX_PRINT_IMAGE_BYTES) {
      return null;
    }
    const pages: PrintPage[] = [];
    for (const [boardIndex, board] of boards.entries()) {
      pages.push({
        name: board.name,
        captions: getStepCaptions(board).map(step => captionTexts[step]),
        buttons: await Promise.all(
          boardButtons[boardIndex].map(
            button => button && loadPrintButton(services, button),
          ),
        ),
      });
      await reportProgress(pages.length / boards.length);
    }
    const pageSize = PAPER_SIZES[paper];
    return {
      name: toSafeFileName(name),
      html: formatPrintHtml(name, pages, pageSize),
      pageSize,
    };
  };
}
