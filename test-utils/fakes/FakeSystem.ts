import type { System } from '../../src/services/system';

export class FakeSystem implements System {
  languageTags = ['en-GB'];
  countryCode = 'GB';
  isKeptAwake = false;
  vibrationCount = 0;
  settingsOpenCount = 0;

  getLanguageTags() {
    return this.languageTags;
  }

  getCountryCode() {
    return this.countryCode;
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  vibrate() {
    this.vibrationCount += 1;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }
}
