import { browserDevice } from './browser-device';
import { startApp } from './start-app';

startApp(browserDevice);
