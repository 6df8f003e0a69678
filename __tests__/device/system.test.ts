import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { system } from '../../src/services/device/system';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'CA',
  getLocales: () => [
    { languageCode: 'fr', countryCode: 'CA', languageTag: 'fr-CA' },
    { languageCode: 'zh', countryCode: 'TW', languageTag: 'zh-Hant-TW' },
  ],
}));

beforeEach(() => jest.clearAllMocks());

test('lists language tags in the form that voices use', () => {
  expect(system.getLanguageTags()).toEqual(['fr-CA', 'zh-TW']);
});

test('returns the country code', () => {
  expect(system.getCountryCode()).toBe('CA');
});

test('keeps the screen awake', () => {
  system.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('lets the screen sleep', () => {
  system.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('vibrates in silent mode too', () => {
  system.vibrate();

  expect(trigger).toHaveBeenCalledWith(
    'impactHeavy',
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

test('opens the system settings', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
