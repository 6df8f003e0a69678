import type { PlatformServices } from '../services';
import { createAudioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { base64 } from './base64';
import { readClipboardImage } from './clipboard';
import { cryptography } from './cryptography';
import { createDocuments } from './documents';
import { fileSystem } from './fileSystem';
import { imageEncoder } from './imageEncoder';
import { readCameraImage, readLibraryImage } from './imagePicker';
import { keychain } from './keychain';
import { printer } from './printer';
import { screenReader } from './screenReader';
import { createSpeech } from './speech';
import { createStorage } from './storage';
import { system } from './system';

/**
 * Evaluates only the storage, file and speech libraries. Metro defers a named
 * import until its first use, but not a default import, so adapters load a
 * library that has only a default export with `import()`.
 */
export function createDeviceServices(): PlatformServices {
  return {
    audioPlayer: createAudioPlayer(),
    audioRecorder,
    base64,
    cryptography,
    documents: createDocuments(),
    fileSystem,
    imageEncoder,
    imageSources: {
      camera: readCameraImage,
      photos: readLibraryImage,
      clipboard: readClipboardImage,
    },
    keychain,
    printer,
    screenReader,
    speech: createSpeech(),
    storage: createStorage(),
    system,
  };
}
