import { browserDevice } from '../../platforms/browser/browser-device';
import { startApp } from '../../platforms/browser/start-app';
import { standInProviders } from './stand-in-providers';

startApp({ ...browserDevice, signInProviders: standInProviders });
