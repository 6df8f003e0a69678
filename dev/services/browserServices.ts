import type { PlatformServices } from '../../src/services/services';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserAudioRecorder } from './browserAudioRecorder';
import { browserCryptography } from './browserCryptography';
import { createBrowserDocuments } from './browserDocuments';
import { openBrowserFileSystem } from './browserFileSystem';
import {
  browserImageSources,
  createBrowserImageEncoder,
} from './browserImages';
import { browserPrinter } from './browserPrinter';
import { browserSpeech } from './browserSpeech';
import { browserKeychain, browserStorage } from './browserStorage';
import {
  createBrowserScreenReader,
  createBrowserSystem,
} from './browserSystem';

export async function createBrowserServices(): Promise<PlatformServices> {
  const fileSystem = await openBrowserFileSystem();
  return {
    audioPlayer: createBrowserAudioPlayer(fileSystem),
    audioRecorder: createBrowserAudioRecorder(fileSystem),
    base64: {
      encode: bytes => bytes.toBase64(),
      decode: text => Uint8Array.fromBase64(text),
    },
    cryptography: browserCryptography,
    documents: createBrowserDocuments(fileSystem),
    fileSystem,
    imageEncoder: createBrowserImageEncoder(fileSystem),
    imageSources: browserImageSources,
    keychain: browserKeychain,
    printer: browserPrinter,
    screenReader: createBrowserScreenReader(),
    speech: browserSpeech,
    storage: browserStorage,
    system: createBrowserSystem(),
  };
}
