import { Platform } from 'react-native';
import type { GetOptions, SetOptions } from 'react-native-keychain';
import { createNativeError } from './nativeError';

interface Entry {
  password: string;
  isProtected: boolean;
}

/** Fake of react-native-keychain, as patched. */
export class FakeKeychainLibrary {
  hasScreenLock = true;
  /** The code with which the prompt fails, or null when the owner passes it. */
  promptErrorCode: string | null = null;
  isStorageBroken = false;
  readonly promptTitles: (string | undefined)[] = [];
  readonly entries = new Map<string | undefined, Entry>();

  private showPrompt({ authenticationPrompt }: GetOptions) {
    this.promptTitles.push(authenticationPrompt?.title);
    if (this.promptErrorCode) {
      throw createNativeError(this.promptErrorCode);
    }
  }

  private checkStorage() {
    if (this.isStorageBroken) {
      throw createNativeError('E_STORAGE_ACCESS_ERROR');
    }
  }

  async isPasscodeAuthAvailable() {
    return this.hasScreenLock;
  }

  async setGenericPassword(
    _username: string,
    password: string,
    options: SetOptions,
  ) {
    this.checkStorage();
    const isProtected =
      Platform.OS === 'ios'
        ? options.accessControl !== undefined
        : options.storage === 'KeystoreAESGCM';
    // The key then stays usable for 5 s, so the read that follows does not prompt.
    if (isProtected && Platform.OS === 'android') {
      this.showPrompt(options);
    }
    this.entries.set(options.service, { password, isProtected });
    return { service: options.service };
  }

  async getGenericPassword(options: GetOptions) {
    this.checkStorage();
    const entry = this.entries.get(options.service);
    if (entry?.isProtected && Platform.OS === 'ios') {
      this.showPrompt(options);
    }
    return entry ? { password: entry.password } : false;
  }

  async resetGenericPassword({ service }: GetOptions) {
    this.checkStorage();
    this.entries.delete(service);
    return true;
  }
}
