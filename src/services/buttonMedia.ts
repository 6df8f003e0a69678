import type { Button } from '../domain/button';
import type { ButtonDraft } from '../domain/buttonDraft';
import type { MediaLibrary } from './mediaLibrary';

/** Returns the content of a stored button with its media file names resolved to paths. */
export function resolveButton(
  mediaLibrary: MediaLibrary,
  button: Button,
): ButtonDraft {
  const { imageUri, recordingUri } = button;
  return {
    text: button.text,
    spokenText: button.spokenText,
    bgColor: button.bgColor,
    image:
      imageUri === null
        ? null
        : {
            path: mediaLibrary.getPath(imageUri),
            width: button.imageWidth,
            height: button.imageHeight,
          },
    recording:
      recordingUri === null
        ? null
        : {
            path: mediaLibrary.getPath(recordingUri),
            durationMs: button.recordingMs,
          },
    nextBoardId: button.nextBoardId,
  };
}
