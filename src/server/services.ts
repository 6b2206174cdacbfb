import type { Readable } from 'node:stream';
import type { Coordinates } from '../domain/coordinates';
import type { IdentityProviderName } from '../domain/identity';
import type { Weather } from '../domain/weather';
import type { PushService } from './features/notifications/push-service';
import type { IdentityProvider } from './identity-provider';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface WeatherSource {
  /** The credit that the app shows beside filled-in weather. */
  attribution: string;
  getWeather(coordinates: Coordinates, instant: number, signal: AbortSignal): Promise<Weather>;
}

/** Paths are relative and use `/`. */
export interface FileStore {
  /** Resolves once the whole file is durable. Readers never see a partial file. */
  writeFile(path: string, content: Buffer): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Readable | null>;
  /** Deletes one file, or a directory with all that it holds. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}

export interface LogStream {
  write(line: string): void;
}

/** Everything outside the process and PostgreSQL. An entry point hands it to `createServer`. */
export interface Services {
  mailer: Mailer;
  /** Without a source, `GET /weather` returns blank weather. */
  weather: WeatherSource | null;
  files: FileStore;
  /** Holds only the providers that are set up. */
  identityProviders: Partial<Record<IdentityProviderName, IdentityProvider>>;
  push: PushService;
  /** Defaults to standard output. */
  logStream?: LogStream;
}
