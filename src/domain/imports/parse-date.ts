import type { CalendarDay } from '../calendar-day';
import { foldText } from '../strings';
import { DAY_MS, HOUR_MS, MAX_INSTANT, MIN_INSTANT, MINUTE_MS, SECOND_MS } from '../time';
import { convertWallClockToInstant, toZonedCalendarDay } from '../wall-clock';
import type { Cell } from './cells';
import type { DateOrder } from './protocol';

export interface ParsedTime {
  /** Milliseconds since midnight. */
  timeOfDay: number;
  offsetMinutes: number | null;
}

export interface ParsedDate {
  /** The written day's midnight, as if it were in UTC. */
  dayStart: number;
  time: ParsedTime | null;
}

const MONTH_PATTERNS = [
  /^jan(uary|v|vier)?$/,
  /^fe(b|bruary|v|vr|vrier)$/,
  /^mar(ch|s)?$/,
  /^a[pv]r(il)?$/,
  /^ma[yi]$/,
  /^ju(n|ne|in)$/,
  /^ju(l|ly|il|ill|illet)$/,
  /^a(ug|ugust|ou|out)$/,
  /^sep(t|tember|tembre)?$/,
  /^oct(ober|obre)?$/,
  /^nov(ember|embre)?$/,
  /^dec(ember|embre)?$/,
];
const LEADING_WEEKDAY =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|(?:lun|mer(?:cre)?|jeu|ven(?:dre)?|same?)(?:di)?|mardi|dim(?:anche)?|mar(?=\W+\d\w*\W+\w+\W+\d))\b/;
const FILLER_WORDS = /\b(?:of|the|le|at|a)\b/g;
const TIME_SUFFIX =
  /(?:^|[\st_])(\d{1,2})(?:\s?[:h]\s?(\d{2})(?::(\d{2}(?:[.,]\d+)?))?|\s?h|(?=\s?[ap]\.?m))\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d{2})?)?$/;
const NUMERIC_DATE = /(?:^|[a-z.,]\s)\d{1,2}([-/. ]) ?\d{1,2}\1 ?(?:\d{2}|\d{4})(?!\d)/i;
const MAX_DATE_LENGTH = 60;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const CENTURY_PIVOT = 70;

/** Returns null when a component is out of range. */
function convertTimeMatch(match: RegExpExecArray): ParsedTime | null {
  const [, hourText, minutes = '0', secondText = '0', meridiem, utcName, sign, offsetHours, offsetRest = '0'] = match;
  const seconds = Number(secondText.replace(',', '.'));
  if (Number(hourText) > (meridiem ? 12 : 23) || Number(minutes) > 59 || seconds >= 60) return null;
  const hours = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const timeOfDay = hours * HOUR_MS + Number(minutes) * MINUTE_MS + Math.round(seconds * SECOND_MS);
  if (!sign) return { timeOfDay, offsetMinutes: utcName ? 0 : null };
  return { timeOfDay, offsetMinutes: Number(`${sign}1`) * (Number(offsetHours) * 60 + Number(offsetRest)) };
}

function splitWallClock(wallClock: number, offsetMinutes: number | null): ParsedDate | null {
  if (wallClock < MIN_INSTANT || wallClock >= MAX_INSTANT) return null;
  const dayStart = Math.floor(wallClock / DAY_MS) * DAY_MS;
  return { dayStart, time: { timeOfDay: wallClock - dayStart, offsetMinutes } };
}

function buildDayStart(yearText: string, month: number, day: number): number | null {
  if (!/^(\d{2}|\d{4})$/.test(yearText)) return null;
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const date = new Date(Date.UTC(Number(yearText) + (yearText.length === 2 ? century : 0), month - 1, day));
  const isExistingDay = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isExistingDay && date.getTime() > MIN_INSTANT && date.getTime() < MAX_INSTANT ? date.getTime() : null;
}

function findMonthNumber(word: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1;
}

function parseDayStart(text: string, order: DateOrder): number | null {
  const parts = text
    .replace(LEADING_WEEKDAY, '')
    .replace(FILLER_WORDS, '')
    .replace(/(\d)(?:er|st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3 || text.includes(':')) return null;
  const [first, second, third] = parts as [string, string, string];
  const middleMonth = Number(second) || findMonthNumber(second);
  if (/^\d{4}$/.test(first)) return buildDayStart(first, middleMonth, Number(third));
  if (/^\D/.test(first)) return buildDayStart(third, findMonthNumber(first), Number(second));
  if (/^\D/.test(second) || order === 'dmy') return buildDayStart(third, middleMonth, Number(first));
  if (order === 'mdy') return buildDayStart(third, Number(first), Number(second));
  return buildDayStart(first, middleMonth, Number(third));
}

/** Reads an English or French date with an optional time, an Excel serial number, or a Unix time. */
export function parseDate(cell: Cell, order: DateOrder): ParsedDate | null {
  if (String(cell).length > MAX_DATE_LENGTH) return null;
  const text = foldText(String(cell));
  const number = Number(text.replace(',', '.'));
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return splitWallClock(EXCEL_EPOCH + Math.round((number * DAY_MS) / SECOND_MS) * SECOND_MS, null);
  if (/^\d{10}([.,]\d+)?$/.test(text)) return splitWallClock(Math.round(number * SECOND_MS), 0);
  if (/^\d{13}$/.test(text)) return splitWallClock(number, 0);

  const timeMatch = TIME_SUFFIX.exec(text);
  const time = timeMatch && convertTimeMatch(timeMatch);
  const dayStart = parseDayStart(text.slice(0, timeMatch?.index), order);
  return dayStart === null || (timeMatch && !time) ? null : { dayStart, time };
}

export function parseTime(cell: Cell): ParsedTime | null {
  const match = String(cell).length > MAX_DATE_LENGTH ? null : TIME_SUFFIX.exec(foldText(String(cell)));
  return match?.index === 0 ? convertTimeMatch(match) : null;
}

/** A bare number is never taken for a date unless its header says so. */
export function isWrittenDate(cell: Cell): boolean {
  return !/^\d+([.,]\d+)?$/.test(String(cell)) && Boolean(parseDate(cell, 'dmy') ?? parseDate(cell, 'mdy'));
}

/** `order` is null when no cell depends on it. `ambiguousCell` is set when the cells do not settle it. */
export function inferDateOrder(cells: Iterable<Cell>): { order: DateOrder | null; ambiguousCell?: Cell } {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: Cell | undefined;
  for (const cell of new Set(cells)) {
    if (!NUMERIC_DATE.test(String(cell))) continue;
    const dayFirst = parseDate(cell, 'dmy');
    const monthFirst = parseDate(cell, 'mdy');
    if (dayFirst?.dayStart === monthFirst?.dayStart) continue;
    if (dayFirst && monthFirst) ambiguousCell ??= cell;
    else provenOrders.add(dayFirst ? 'dmy' : 'mdy');
  }
  const [provenOrder = null] = provenOrders;
  if (provenOrders.size === 1 || ambiguousCell === undefined) return { order: provenOrder };
  // No country writes the month first with dots.
  const isDotted = provenOrders.size === 0 && NUMERIC_DATE.exec(String(ambiguousCell))?.[1] === '.';
  return isDotted ? { order: 'dmy' } : { order: 'dmy', ambiguousCell };
}

export function toInstant(dayStart: number, { timeOfDay, offsetMinutes }: ParsedTime, timeZone: string): number {
  const wallClock = dayStart + timeOfDay;
  if (offsetMinutes !== null) return wallClock - offsetMinutes * MINUTE_MS;
  return convertWallClockToInstant(wallClock, timeZone);
}

/** Midnight is how exporters write a day without a time, so it stays on the written day in every time zone. */
export function toLocalDay({ dayStart, time }: ParsedDate, timeZone: string): CalendarDay {
  if (!time?.timeOfDay || time.offsetMinutes === null) return new Date(dayStart).toISOString().slice(0, 10);
  return toZonedCalendarDay(toInstant(dayStart, time, timeZone), timeZone);
}
