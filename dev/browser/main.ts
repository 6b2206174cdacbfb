import { browserDevice } from '../../platforms/browser/browser-device';
import { startApp } from '../../platforms/browser/start-app';

startApp(browserDevice);
