import { Platform } from 'react-native';
import { createNativeError } from './nativeError';

/** Both platforms wrap their base64 in lines. */
function createDataUri(mimeType: string, bytes: Uint8Array): string {
  const text = Buffer.from(bytes).toString('base64');
  return `data:${mimeType};base64,${text.replace(/.{64}/g, '$&\r\n')}`;
}

/** Fake of @react-native-clipboard/clipboard, as patched. */
export class FakeClipboard {
  image: { mimeType: string; bytes: Uint8Array } | null = null;
  isAccessDenied = false;
  isProviderHung = false;
  /** What a conversion to each format yields. */
  readonly jpegBytes = Uint8Array.of(1);
  readonly pngBytes = Uint8Array.of(2);

  private rejectOnAndroid(methodName: string) {
    if (Platform.OS === 'android') {
      throw createNativeError(`Clipboard:${methodName}`);
    }
  }

  async hasImage() {
    this.rejectOnAndroid('hasImage');
    return this.image !== null;
  }

  async getImage(): Promise<string | null> {
    if (this.isProviderHung) {
      return new Promise(() => {});
    }
    if (this.image === null) {
      return Platform.OS === 'ios' ? null : '';
    }
    const { mimeType, bytes } = this.image;
    if (this.isAccessDenied) {
      this.rejectOnAndroid('getImage');
      return `data:${mimeType};base64,(null)`;
    }
    return Platform.OS === 'ios' || mimeType === 'image/jpeg'
      ? createDataUri(mimeType, bytes)
      : createDataUri('image/png', this.pngBytes);
  }

  async getImageJPG() {
    this.rejectOnAndroid('getImageJPG');
    return createDataUri('image/jpeg', this.jpegBytes);
  }

  async getImagePNG() {
    this.rejectOnAndroid('getImagePNG');
    return createDataUri('image/png', this.pngBytes);
  }
}
