import type { Language } from '../../../domain/language';
import { CATEGORY_PREFERENCES, type NotificationCategory } from '../../../domain/notifications/message';
import { createValues, decodeRow } from '../../../domain/records/row';
import { isTimeZone } from '../../../domain/time-zone';
import { TEMPERATURE_UNITS, type Unit, WEIGHT_UNITS } from '../../../domain/units';
import type { Database } from '../../db/connection';

/** The language, units and time zone in which a user reads notifications. */
export interface Recipient {
  language: Language;
  formatWeight(kilograms: number): string;
  formatTemperature(celsius: number): string;
  /** "11:40", followed by the date unless it is today. */
  formatTime(instant: number): string;
}

/** Until the app has recorded the user's time zone, the time is given in UTC, and says so. */
function formatLocalTime(instant: number, language: Language, storedTimeZone: string): string {
  const isKnown = isTimeZone(storedTimeZone);
  const timeZone = isKnown ? storedTimeZone : 'UTC';
  const dayFormat = new Intl.DateTimeFormat(language, { timeZone, dateStyle: 'medium' });
  const day = dayFormat.format(instant);
  const time = new Date(instant).toLocaleTimeString(language, { timeZone, timeStyle: 'short', hourCycle: 'h23' });
  return [time, !isKnown && 'UTC', day !== dayFormat.format() && `(${day})`].filter(Boolean).join(' ');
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
    formatTime: (instant) => formatLocalTime(instant, user.locale, profile.timeZone),
    formatWeight: (kilograms) => formatQuantity(kilograms, WEIGHT_UNITS[profile.weightUnit]),
    formatTemperature: (celsius) => formatQuantity(celsius, TEMPERATURE_UNITS[profile.temperatureUnit]),
  };
}
