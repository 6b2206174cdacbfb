import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Device } from '../../src/app/device';
import { createLazyComponent } from '../../src/app/ui/lazy-component';
import { openStorage } from './account-storage';
import { BUILD_SETTINGS } from './build-settings';
import { DateTimeInput } from './date-time-input';
import { pickDocument } from './document-picker';
import { exportFile } from './export-file';
import { imagePicker } from './image-picker';
import { keychain } from './keychain';
import { locationService } from './location';
import { createNetwork } from './network';
import { notificationService } from './notifications';
import { listSignInProviders } from './sign-in-providers';
import { showToast } from './toasts';
import { keepScreenAwake } from './wake-lock';

export const phoneDevice: Device = {
  serverUrl: BUILD_SETTINGS.serverUrl,
  languageTags: getLocales().map(({ languageTag }) => languageTag),
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  secrets: keychain,
  signInProviders: listSignInProviders(BUILD_SETTINGS),
  openStorage,
  network: createNetwork(),
  location: locationService,
  imagePicker,
  pickDocument,
  notifications: notificationService,
  exportFile,
  showToast,
  keepScreenAwake,
  QrScanner: createLazyComponent(async () => (await import('./qr-scanner')).QrScanner),
  MapPicker: createLazyComponent(async () => (await import('./map-picker')).MapPicker),
  DateTimeInput,
};
