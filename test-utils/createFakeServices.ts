import type { PlatformServices } from '../src/services/services';
import { FakeAudioPlayer } from './fakes/FakeAudioPlayer';
import { FakeAudioRecorder } from './fakes/FakeAudioRecorder';
import { FakeDocuments } from './fakes/FakeDocuments';
import { FakeFileSystem } from './fakes/FakeFileSystem';
import { FakeImageEncoder } from './fakes/FakeImageEncoder';
import { FakeImageSources } from './fakes/FakeImageSources';
import { FakeKeychain } from './fakes/FakeKeychain';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeScreenReader } from './fakes/FakeScreenReader';
import { FakeSpeech } from './fakes/FakeSpeech';
import { FakeStorage } from './fakes/FakeStorage';
import { FakeSystem } from './fakes/FakeSystem';
import { nodeBase64, nodeCryptography } from './fakes/nodeServices';
import { WriteFaults } from './fakes/WriteFaults';

/** A device in memory. Passing the same instance to a second launch simulates a restart. */
export function createFakeServices() {
  const writeFaults = new WriteFaults();
  const fileSystem = new FakeFileSystem(writeFaults);
  const services = {
    audioPlayer: new FakeAudioPlayer(),
    audioRecorder: new FakeAudioRecorder(fileSystem),
    base64: nodeBase64,
    cryptography: nodeCryptography,
    documents: new FakeDocuments(fileSystem),
    fileSystem,
    imageEncoder: new FakeImageEncoder(fileSystem),
    imageSources: new FakeImageSources(),
    keychain: new FakeKeychain(),
    printer: new FakePrinter(),
    screenReader: new FakeScreenReader(),
    speech: new FakeSpeech(),
    storage: new FakeStorage(writeFaults),
    system: new FakeSystem(),
  } satisfies PlatformServices;
  return { ...services, writeFaults };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
