// First: Hermes has no Intl.PluralRules, and i18next would select wrong French plurals.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { PhoneApp } from './phone-app';

registerRootComponent(PhoneApp);
