// Hermes has no Intl.PluralRules, without which i18next picks wrong French plurals.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return <App platformServices={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
