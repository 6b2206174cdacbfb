import type { Services } from '../../src/server/services';
import { createFileStore } from './create-file-store';
import type { Environment } from './environment';
import { createIdentityProviders } from './identity/environment';
import { createOpenMeteoSource } from './open-meteo';
import { createPushService } from './push/create-push-service';
import { createSmtpMailer } from './smtp-mailer';

export function createServices(environment: Environment): Services {
  return {
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    files: createFileStore(environment),
    push: createPushService(environment),
    identityProviders: createIdentityProviders(environment),
    weather: environment.WEATHER_URL
      ? createOpenMeteoSource({
          forecastOrigin: environment.WEATHER_URL,
          archiveOrigin: environment.WEATHER_ARCHIVE_URL,
          apiKey: environment.WEATHER_API_KEY,
        })
      : null,
  };
}
