import Joi from 'joi';
import { MEBIBYTE } from '../../src/domain/limits';
import { DEFAULT_MAP_CONFIG } from '../../src/domain/server-config';
import {
  DEFAULT_DATABASE_POOL_SIZE,
  DEFAULT_RATE_LIMITS,
  DEFAULT_STORAGE_LIMITS,
  PROCESS_ROLES,
  type ServerSettings,
} from '../../src/server/settings';
import type { IdentityEnvironment } from './identity/environment';

export interface Environment extends IdentityEnvironment {
  DATABASE_URL: string;
  SECRET_KEY: string;
  DATA_DIR?: string;
  S3_BUCKET_URL?: string;
  S3_REGION: string;
  S3_ACCESS_KEY_ID?: string;
  S3_SECRET_ACCESS_KEY?: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  HOST: string;
  PORT: number;
  PROCESS_ROLE: ServerSettings['role'];
  DATABASE_POOL_SIZE: number;
  TRUSTED_PROXIES?: string;
  ADDRESS_REQUESTS_PER_MINUTE: number;
  ACCOUNT_REQUESTS_PER_MINUTE: number;
  SCALE_UPLOADS_PER_MINUTE: number;
  ACCOUNT_PHOTO_MIB: number;
  ACCOUNT_RECORD_MIB: number;
  LOG_LEVEL: ServerSettings['logLevel'];
  WEATHER_URL?: string;
  WEATHER_ARCHIVE_URL?: string;
  WEATHER_API_KEY?: string;
  APNS_KEY_FILE?: string;
  APNS_KEY_ID?: string;
  APNS_TEAM_ID?: string;
  APNS_BUNDLE_ID?: string;
  APNS_ENVIRONMENT: 'production' | 'sandbox';
  FCM_SERVICE_ACCOUNT_FILE?: string;
  VAPID_SUBJECT?: string;
  VAPID_PUBLIC_KEY?: string;
  VAPID_PRIVATE_KEY?: string;
  MAP_TILE_URL: string;
  MAP_ATTRIBUTION: string;
}

const textSchema = Joi.string().empty('');
const httpUrlSchema = textSchema.uri({ scheme: ['http', 'https'] });
const countSchema = Joi.number().empty('').integer().min(1);
const addressListSchema = Joi.array().items(
  Joi.string()
    .trim()
    .ip({ version: ['ipv4', 'ipv6'] }),
);

const environmentSchema = Joi.object<Environment, true>({
  // Joi's own message for a pattern would print the password.
  DATABASE_URL: textSchema
    .pattern(/^postgres(ql)?:\/\//)
    .message('{#label} must start with postgres://')
    .required(),
  SECRET_KEY: textSchema.min(32).required(),
  DATA_DIR: textSchema.when('S3_BUCKET_URL', { is: Joi.exist(), otherwise: Joi.required() }),
  S3_BUCKET_URL: httpUrlSchema,
  S3_REGION: textSchema.default('us-east-1'),
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
  SMTP_URL: textSchema.uri({ scheme: ['smtp', 'smtps'] }).required(),
  MAIL_FROM: textSchema.required(),
  HOST: textSchema.default('127.0.0.1'),
  PORT: Joi.number().empty('').port().default(3000),
  PROCESS_ROLE: textSchema.valid(...PROCESS_ROLES).default('all'),
  DATABASE_POOL_SIZE: countSchema.min(4).default(DEFAULT_DATABASE_POOL_SIZE),
  TRUSTED_PROXIES: textSchema.custom((value: string, helpers) =>
    addressListSchema.validate(value.split(',')).error
      ? helpers.message({ custom: '{#label} must list IP addresses or CIDR ranges, separated by commas' })
      : value,
  ),
  ADDRESS_REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMITS.requestsPerMinutePerAddress),
  ACCOUNT_REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMITS.requestsPerMinutePerAccount),
  SCALE_UPLOADS_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMITS.uploadsPerMinutePerScale),
  ACCOUNT_PHOTO_MIB: countSchema.default(DEFAULT_STORAGE_LIMITS.photoBytes / MEBIBYTE),
  ACCOUNT_RECORD_MIB: countSchema.default(DEFAULT_STORAGE_LIMITS.recordBytes / MEBIBYTE),
  LOG_LEVEL: textSchema.valid('silent', 'error', 'warn', 'info').default('info'),
  WEATHER_URL: httpUrlSchema,
  WEATHER_ARCHIVE_URL: httpUrlSchema,
  WEATHER_API_KEY: textSchema,
  APNS_KEY_FILE: textSchema,
  APNS_KEY_ID: textSchema,
  APNS_TEAM_ID: textSchema,
  APNS_BUNDLE_ID: textSchema,
  APNS_ENVIRONMENT: textSchema.valid('production', 'sandbox').default('production'),
  FCM_SERVICE_ACCOUNT_FILE: textSchema,
  VAPID_SUBJECT: textSchema.uri({ scheme: ['mailto', 'https'] }),
  VAPID_PUBLIC_KEY: textSchema,
  VAPID_PRIVATE_KEY: textSchema,
  MAP_TILE_URL: textSchema
    .pattern(/^https?:\/\/[^/{]+\/.*\{z\}/, 'tile URL template')
    .default(DEFAULT_MAP_CONFIG.mapTileUrl),
  MAP_ATTRIBUTION: textSchema.default(DEFAULT_MAP_CONFIG.mapAttribution),
  APPLE_CLIENT_ID: textSchema,
  APPLE_TEAM_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_KEY_FILE: textSchema,
  GOOGLE_CLIENT_IDS: textSchema,
})
  .and('S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY')
  .and('APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE')
  .and('APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID')
  .and('VAPID_SUBJECT', 'VAPID_PUBLIC_KEY', 'VAPID_PRIVATE_KEY');

/** @throws Error whose message names every missing or invalid variable */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const { value, error } = environmentSchema.validate({ ...variables }, { abortEarly: false, stripUnknown: true });
  if (error) {
    const causes = error.details.map((detail) => `  ${detail.message}`);
    throw new Error(['Invalid environment variables (see docs/server.md):', ...causes].join('\n'));
  }
  return value;
}
