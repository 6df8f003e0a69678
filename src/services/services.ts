import { nanoid } from '@reduxjs/toolkit';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { Base64Codec } from './base64';
import type { Cryptography } from './cryptography';
import type { Documents } from './documents';
import type { FileSystem } from './fileSystem';
import type { ImageEncoder } from './imageEncoder';
import type { ImageSources } from './imageSources';
import type { Keychain } from './keychain';
import type { KeyValueStorage } from './keyValueStorage';
import { createMediaLibrary, type MediaLibrary } from './mediaLibrary';
import { createPlayback, type Playback } from './playback/playback';
import type { Printer } from './printer';
import type { ScreenReader } from './screenReader';
import type { Speech } from './speech';
import type { System } from './system';

/** The capabilities that an entry point provides. */
export interface PlatformServices {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  base64: Base64Codec;
  cryptography: Cryptography;
  documents: Documents;
  fileSystem: FileSystem;
  imageEncoder: ImageEncoder;
  imageSources: ImageSources;
  keychain: Keychain;
  printer: Printer;
  screenReader: ScreenReader;
  speech: Speech;
  storage: KeyValueStorage;
  system: System;
}

/** The platform's capabilities and the platform-independent services built on them. */
export interface Services extends PlatformServices {
  mediaLibrary: MediaLibrary;
  playback: Playback;
}

export function createServices(platform: PlatformServices): Services {
  return {
    ...platform,
    // `nanoid` keeps the cryptography library off the launch path.
    mediaLibrary: createMediaLibrary(platform.fileSystem, nanoid()),
    playback: createPlayback(platform.speech, platform.audioPlayer),
  };
}
