import type { Language } from '../../../domain/language';
import { CATEGORY_PREFERENCES, type NotificationCategory } from '../../../domain/notifications/message';
import { createValues, decodeRow } from '../../../domain/records/row';
import { TEMPERATURE_UNITS, type Unit, WEIGHT_UNITS } from '../../../domain/units';
import type { Database } from '../../db/connection';

/** The language and units in which a user reads notifications. */
export interface Recipient {
  language: Language;
  formatWeight(kilograms: number): string;
  formatTemperature(celsius: number): string;
}

/** Resolves to null when the user does not exist or has switched `category` off. */
export async function findRecipient(
  db: Database,
  userId: string,
  category: NotificationCategory,
): Promise<Recipient | null> {
  const user = await db
    .selectFrom('users')
    .leftJoin('records', (join) => join.onRef('records.id', '=', 'users.id').on('records.type', '=', 'profiles'))
    .select(['users.locale', 'records.body as profileRow'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!user) return null;

  const profile = user.profileRow ? decodeRow('profiles', user.profileRow) : createValues('profiles');
  if (!profile[CATEGORY_PREFERENCES[category]]) return null;

  const formatQuantity = (metricValue: number, unit: Unit) =>
    `${unit.fromMetric(metricValue).toLocaleString(user.locale, { maximumFractionDigits: 1 })}\u00a0${unit.symbol}`;
  return {
    language: user.locale,
    formatWeight: (kilograms) => formatQuantity(kilograms, WEIGHT_UNITS[profile.weightUnit]),
    formatTemperature: (celsius) => formatQuantity(celsius, TEMPERATURE_UNITS[profile.temperatureUnit]),
  };
}
