// Hermes has no Intl.PluralRules, which i18next needs when it initializes.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';

import { App } from './App.js';
import { createDeviceServices } from './device/services.js';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
