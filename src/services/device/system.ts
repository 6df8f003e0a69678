import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';
import type { System } from '../system';

export const system: System = {
  getLanguageTags: () =>
    // `languageTag` can include a script ("zh-Hans-CN"), which no voice's tag has.
    getLocales().map(locale => `${locale.languageCode}-${locale.countryCode}`),
  getCountryCode: () => getCountry(),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  vibrate: () =>
    trigger('impactHeavy', {
      enableVibrateFallback: true,
      // The carer has turned vibration on in Sayso, so silent mode must not suppress it.
      ignoreAndroidSystemSettings: true,
    }),
  openSettings: () => Linking.openSettings(),
};
