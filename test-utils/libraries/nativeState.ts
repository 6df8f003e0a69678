import { FakeClipboard } from './FakeClipboard';
import { FakeImagePicker } from './FakeImagePicker';
import { FakeImages } from './FakeImages';
import { FakeKeychainLibrary } from './FakeKeychainLibrary';
import { FakePermissions } from './FakePermissions';
import { FakeSound } from './FakeSound';
import { FakeSystemDialogs } from './FakeSystemDialogs';
import { FakeTts } from './FakeTts';
import { resetFiles } from './fs';

function createNativeState() {
  return {
    clipboard: new FakeClipboard(),
    dialogs: new FakeSystemDialogs(),
    imagePicker: new FakeImagePicker(),
    images: new FakeImages(),
    keychain: new FakeKeychainLibrary(),
    permissions: new FakePermissions(),
    sound: new FakeSound(),
    tts: new FakeTts(),
  };
}

export const native = createNativeState();

export function resetNativeState(): void {
  resetFiles();
  Object.assign(native, createNativeState());
}
