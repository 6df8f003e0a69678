import { Platform } from 'react-native';
import type { ImageSourceResult } from '../imageSources';
import { base64 } from './base64';

/** Android reads the image from the app that copied it, which may never answer. */
const ANDROID_TIMEOUT_MS = 10_000;

const EMPTY_CLIPBOARD = '';

function rejectAfterTimeout<T>(promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No result after ${ANDROID_TIMEOUT_MS} ms`)),
      ANDROID_TIMEOUT_MS,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves with null when iOS cannot decode the image or the user refuses the paste. */
async function readDataUri(): Promise<string | null> {
  const { default: Clipboard } =
    await import('@react-native-clipboard/clipboard');
  if (Platform.OS === 'android') {
    // `hasImage` always rejects on Android.
    return rejectAfterTimeout(Clipboard.getImage());
  }
  if (!(await Clipboard.hasImage())) {
    return EMPTY_CLIPBOARD;
  }
  const original: string | null = await Clipboard.getImage();
  if (original === null || /^data:image\/(jpeg|png);/.test(original)) {
    return original;
  }
  // Conversion to PNG keeps transparency but drops a photo's orientation.
  return /^data:image\/hei[cf];/.test(original)
    ? Clipboard.getImageJPG()
    : Clipboard.getImagePNG();
}

export async function readClipboardImage(): Promise<ImageSourceResult> {
  const dataUri = await readDataUri().catch(() => null);
  if (dataUri === EMPTY_CLIPBOARD) {
    return { status: 'failed', reason: 'emptyClipboard' };
  }
  // iOS formats data that it could not read as "(null)".
  if (dataUri === null || dataUri.endsWith('(null)')) {
    return { status: 'failed', reason: 'unreadable' };
  }
  const text = dataUri.slice(dataUri.indexOf(',') + 1).replace(/\s+/g, '');
  return { status: 'read', bytes: base64.decode(text) };
}
