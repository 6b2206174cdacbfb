import type { TFunction } from 'i18next';
import { ApiError, NetworkError } from '../data/api/http';

/** Translates a failed request. Each server error code that a user can meet has a message under `errors`. */
export function describeRequestError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) return t('errors.offline');
  const defaultValue = t('errors.unknown');
  return error instanceof ApiError ? t(`errors.${error.code}`, { defaultValue }) : defaultValue;
}
