import type { Harvest } from '../harvests/yields';
import type { ValidationIssue } from '../records/declaration';
import type { Lot } from '../records/registry';
import { foldText } from '../strings';

const MOISTURE_LIMIT_PERCENT = 20;
const HEATHER_MOISTURE_LIMIT_PERCENT = 23;
const HEATHER_NAMES = ['heather', 'bruyere', 'callune', 'calluna', 'bruyere callune', 'ling heather'];

export function getMoistureLimit(honeyType: string): number {
  return HEATHER_NAMES.includes(foldText(honeyType)) ? HEATHER_MOISTURE_LIMIT_PERCENT : MOISTURE_LIMIT_PERCENT;
}

export function exceedsMoistureLimit({
  honeyType,
  moisturePercent,
}: Pick<Lot, 'honeyType' | 'moisturePercent'>): boolean {
  return moisturePercent !== null && moisturePercent > getMoistureLimit(honeyType);
}

export function isLotNumberTaken(lotNumber: string, otherLots: readonly Pick<Lot, 'name'>[]): boolean {
  const foldedNumber = foldText(lotNumber);
  return otherLots.some(({ name }) => foldText(name) === foldedNumber);
}

/** The server does not apply these rules, so that it never rejects a lot that was saved offline. */
export function findLotIssues(
  { name, extractedOn }: Pick<Lot, 'name' | 'extractedOn'>,
  sourceHarvests: readonly Pick<Harvest, 'date'>[],
  otherLots: readonly Pick<Lot, 'name'>[],
): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  if (isLotNumberTaken(name, otherLots)) issues.push({ field: 'name', code: 'lotNumberTaken' });
  if (sourceHarvests.some(({ date }) => date > extractedOn))
    issues.push({ field: 'extractedOn', code: 'beforeHarvest' });
  return issues;
}

/** Checks the date of a jar run or of a delivery. */
export function findLotEntryIssues({ date }: { date: string }, lot: Pick<Lot, 'extractedOn'>): ValidationIssue[] {
  return date < lot.extractedOn ? [{ field: 'date', code: 'beforeExtraction' }] : [];
}
