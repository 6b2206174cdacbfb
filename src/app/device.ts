import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../domain/coordinates';
import type { ImageSize } from '../domain/photos';
import type { DatabaseConnection } from './data/local/local-database';
import type { NotificationService } from './data/notifications/notification-service';
import type { SignInProvider } from './sign-in-provider';

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** JPEG files that outlive the app's process. */
export interface PhotoFileStore {
  /** Stores the image at `sourceUri` as a JPEG of at most `MAX_PHOTO_EDGE_PIXELS`, upright and without metadata. */
  importImage(fileName: string, sourceUri: string): Promise<ImageSize>;
  /** Resolves to a URI for `<Image>`, or null when the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Rejects, and stores nothing, unless the response is a complete JPEG. */
  downloadFile(fileName: string, url: string): Promise<void>;
  /** Sends the file as the body of a PUT. Rejects only when no HTTP response arrives. */
  uploadFile(fileName: string, url: string, headers: Record<string, string>): Promise<HttpResponse>;
  /** A missing file is not an error. */
  deleteFiles(fileNames: string[]): Promise<void>;
}

/** All that one account keeps on the device. */
export interface AccountStorage {
  database: DatabaseConnection;
  photoFiles: PhotoFileStore;
  /** Deletes the database and the photo files. */
  deleteStorage(): Promise<void>;
}

export interface Network {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface LocationService {
  /** Never shows a permission prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Asks for permission if needed. Rejects when no position can be found. */
  getPosition(): Promise<Coordinates | 'denied'>;
}

/**
 * Renders `overlay` inside the calling component, or removes it when null. iOS presents a second `Modal` only when it
 * is a descendant of the first, so an overlay at the app's root would not open from a sheet.
 */
export type SetOverlay = (overlay: ReactElement | null) => void;

/** Both functions resolve to temporary URIs for `importImage`, and to an empty list when the user cancels. */
export interface ImagePicker {
  takePhotos(maxCount: number, setOverlay: SetOverlay): Promise<string[] | 'denied'>;
  pickFromLibrary(maxCount: number): Promise<string[]>;
}

export interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Streams the file as the body of a POST. Rejects only when no HTTP response arrives. */
  uploadFile(url: string, headers: Record<string, string>): Promise<HttpResponse>;
  /** Deletes the temporary copy, on a device that makes one. */
  releaseFile?(): Promise<void>;
}

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  /** UTF-8 text, a URI from `getFileUri`, or an absolute URL that needs no access token. */
  content: { text: string } | { uri: string };
  /** For a URL that may take longer to download than a photo. */
  downloadTimeoutMs?: number;
}

export interface MapPickerProps {
  label: string;
  pin: Coordinates | null;
  /** Where the map opens when there is no pin. Null shows the world. */
  initialCenter: Coordinates | null;
  tileUrl: string;
  onPinChange(pin: Coordinates): void;
  onTilesAvailable(isAvailable: boolean): void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  /** Receives null when the user empties the input, which only a browser allows. */
  onChange(value: string | null): void;
}

export type CameraFailure = 'denied' | 'unavailable';

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onFailure(failure: CameraFailure): void;
}

/** Everything that differs between a phone and a browser. An entry point hands it to `App`. */
export interface Device {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  getRandomBytes(byteCount: number): Uint8Array;
  secrets: SecretStore;
  /** The providers that this device and build have set up. */
  signInProviders: readonly SignInProvider[];
  openStorage(storageName: string): Promise<AccountStorage>;
  network: Network;
  location: LocationService;
  imagePicker: ImagePicker;
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  notifications: NotificationService;
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  exportFile(file: ExportedFile): Promise<void>;
  showToast(message: string, kind: 'success' | 'error'): void;
  /** Names the current screen in a browser's tab. Null leaves only the app's name. A phone app has no window title. */
  setWindowTitle?(screenTitle: string | null): void;
  /** Keeps the screen on, where the system allows it, until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Asks for permission if needed, and fills its parent view with the rear camera's picture. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Fills its parent view. */
  MapPicker: ComponentType<MapPickerProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
