import type { TFunction } from 'i18next';
import { NetworkError } from '../../data/api/http';
import { describeRequestError } from '../../ui/describe-request-error';

export function describeSignInError(t: TFunction, error: Error): string {
  return error instanceof NetworkError ? t('signIn.unreachable') : describeRequestError(t, error);
}
