import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import type {
  ImagePickerResponse,
  OptionsCommon,
} from 'react-native-image-picker';
import { addFile, TEMPORARY_DIRECTORY } from './fs';

const FILE_PREFIX = Platform.OS === 'ios' ? '' : 'rn_image_picker_lib_temp_';

/** Fake of react-native-image-picker. */
export class FakeImagePicker {
  /** Null stands for a photo that fails to load, for which a URI is still returned. */
  photoBytes: Uint8Array | null = Uint8Array.of(1, 2, 3);
  /** Replaces the response with a photo. */
  response: ImagePickerResponse | null = null;
  readonly requests: OptionsCommon[] = [];

  async launch(options: OptionsCommon): Promise<ImagePickerResponse> {
    this.requests.push(options);
    if (this.response) {
      return this.response;
    }
    const path = `${TEMPORARY_DIRECTORY}/${FILE_PREFIX}resized photo.jpg`;
    if (this.photoBytes) {
      addFile(path, this.photoBytes);
    }
    if (Platform.OS === 'android') {
      const originalPath = `${TEMPORARY_DIRECTORY}/${FILE_PREFIX}original.jpg`;
      addFile(originalPath, new Uint8Array(1));
    }
    return { assets: [{ uri: pathToFileURL(path).href }] };
  }
}
