import { createStore, del, get, set } from 'idb-keyval';
import type { Device, ExportedFile } from '../../src/app/device';
import { createLazyComponent } from '../../src/app/ui/lazy-component';
import { joinDetails } from '../../src/domain/strings';
import { openStorage } from './account-storage';
import { DateTimeInput } from './date-time-input';
import { pickDocument } from './document-picker';
import { imagePicker } from './file-pickers';
import { locationService } from './location';
import { notificationService } from './notifications';
import { showToast } from './toasts';
import { keepScreenAwake } from './wake-lock';

const secretStore = createStore('hivelog_secrets', 'secrets');

function subscribeToNetwork(listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline'])
    addEventListener(eventName, () => listener(), { signal: controller.signal });
  return () => controller.abort();
}

async function exportFile({ fileName, mimeType, content }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = 'uri' in content ? content.uri : URL.createObjectURL(new Blob([content.text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const browserDevice: Device = {
  serverUrl: location.origin,
  languageTags: navigator.languages,
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  secrets: {
    getSecret: async (key) => (await get<string>(key, secretStore)) ?? null,
    setSecret: (key, value) => set(key, value, secretStore),
    deleteSecret: (key) => del(key, secretStore),
  },
  signInProviders: [],
  openStorage,
  network: { isOnline: () => navigator.onLine, subscribe: subscribeToNetwork },
  location: locationService,
  imagePicker,
  pickDocument,
  notifications: notificationService,
  exportFile,
  showToast,
  setWindowTitle(screenTitle) {
    document.title = joinDetails([screenTitle, 'Hivelog']);
  },
  keepScreenAwake,
  QrScanner: createLazyComponent(
    async () => (await import(/* webpackChunkName: 'qr-scanner' */ './qr-scanner')).QrScanner,
  ),
  MapPicker: createLazyComponent(async () => (await import(/* webpackChunkName: 'map' */ './map-picker')).MapPicker),
  DateTimeInput,
};
