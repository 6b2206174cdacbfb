import type { CalendarDay } from '../calendar-day';
import type { Language } from '../language';
import type { Fields, ValidationIssue } from '../records/declaration';
import { findFieldIssues } from '../records/validation';

export const REGISTER_PATHS = {
  honeyHouse: '/registers/honey-house.pdf',
  livestock: '/registers/livestock.pdf',
} as const;

export type RegisterName = keyof typeof REGISTER_PATHS;

/** Both days are included. */
export interface RegisterPeriod {
  from: CalendarDay;
  to: CalendarDay;
}

export interface RegisterRequest extends RegisterPeriod {
  language: Language;
  /** An IANA name. It decides the day of a move. */
  timeZone: string;
}

const PERIOD_FIELDS: Fields = { from: { kind: 'day', required: true }, to: { kind: 'day', required: true } };

const FILE_NAME_STEMS: Record<Language, Record<RegisterName, string>> = {
  en: { honeyHouse: 'honey-house-register', livestock: 'livestock-register' },
  fr: { honeyHouse: 'cahier-de-miellerie', livestock: 'registre-d-elevage' },
};

export function buildYearPeriod(firstYear: number, lastYear = firstYear): RegisterPeriod {
  return { from: `${firstYear}-01-01`, to: `${lastYear}-12-31` };
}

export function findPeriodIssues(period: RegisterPeriod): ValidationIssue[] {
  const issues = findFieldIssues(PERIOD_FIELDS, period);
  return issues.length === 0 && period.to < period.from ? [{ field: 'to', code: 'endBeforeStart' }] : issues;
}

export function getRegisterFileName(registerName: RegisterName, { language, from, to }: RegisterRequest): string {
  return `${FILE_NAME_STEMS[language][registerName]}_${from}_${to}.pdf`;
}
