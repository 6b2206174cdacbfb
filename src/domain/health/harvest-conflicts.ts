import type { CalendarDay } from '../calendar-day';
import { addCalendarDays } from '../calendar-day';
import { groupByKey } from '../collections';
import type { Harvest } from '../harvests/yields';
import { getSeason } from '../harvests/yields';
import type { Treatment } from '../records/registry';
import { containsAmitraz } from './treatment-products';

/** Most severe first. */
const CONFLICT_REASONS = ['amitraz', 'treatment', 'withdrawal'] as const;

type ConflictReason = (typeof CONFLICT_REASONS)[number];
export type HarvestOrigin = Pick<Harvest, 'date' | 'hiveIds'>;

export interface HarvestConflict {
  reason: ConflictReason;
  product: string;
  hiveIds: string[];
}

/** Returns the last day of the withdrawal period: null while the treatment runs, or when no period is recorded. */
export function getWithdrawalEnd({
  endOn,
  withdrawalDays,
}: Pick<Treatment, 'endOn' | 'withdrawalDays'>): CalendarDay | null {
  return endOn === null || withdrawalDays === null ? null : addCalendarDays(endOn, withdrawalDays);
}

/** Only such a treatment makes a conflict depend on the hive's other harvests. */
export function exposesSupers(treatment: Treatment): boolean {
  return treatment.hasSupers === true && containsAmitraz(treatment);
}

/** Finds the treatments that affect a harvest. `treatments` and `harvests` exclude deleted records. */
export class TreatmentIndex {
  private readonly treatmentsByHive: Map<string, Treatment[]>;
  private harvestsByHive?: Map<string, { date: CalendarDay }[]>;

  constructor(
    treatments: readonly Treatment[],
    private readonly harvests: readonly HarvestOrigin[],
  ) {
    this.treatmentsByHive = groupByKey(treatments, (treatment) => treatment.hiveId);
  }

  /** Returns one conflict per reason and product, most severe first. */
  listConflicts({ date, hiveIds }: HarvestOrigin): HarvestConflict[] {
    const treatments = hiveIds.flatMap((hiveId) => this.treatmentsByHive.get(hiveId) ?? []);
    const treatmentsByReason = groupByKey(treatments, (treatment) => this.findReason(treatment, date));
    return CONFLICT_REASONS.flatMap((reason) =>
      [...groupByKey(treatmentsByReason.get(reason) ?? [], ({ product }) => product)].map(([product, group]) => ({
        reason,
        product,
        hiveIds: [...new Set(group.map(({ hiveId }) => hiveId))],
      })),
    );
  }

  /** Returns the conflicts of a blend of `harvests`, each reason and product once. */
  listBlendConflicts(harvests: readonly HarvestOrigin[]): HarvestConflict[] {
    const conflicts = harvests.flatMap((harvest) => this.listConflicts(harvest));
    return [...groupByKey(conflicts, ({ reason, product }) => `${reason}.${product}`).values()].map((group) => ({
      ...group[0],
      hiveIds: [...new Set(group.flatMap(({ hiveIds }) => hiveIds))],
    }));
  }

  private findReason(treatment: Treatment, date: CalendarDay): ConflictReason | null {
    const { startOn, endOn, hasSupers } = treatment;
    // Supers often come off on the morning when the treatment goes in.
    if (date < startOn || (date === startOn && hasSupers === false)) return null;
    if (endOn === null || date <= endOn) return containsAmitraz(treatment) ? 'amitraz' : 'treatment';
    if (exposesSupers(treatment) && this.mayHoldExposedSupers(treatment, date)) return 'amitraz';
    return date <= (getWithdrawalEnd(treatment) ?? endOn) ? 'withdrawal' : null;
  }

  /** Exposed supers count as still on for the rest of the year, and after it until the hive has been harvested. */
  private mayHoldExposedSupers({ hiveId, startOn, endOn }: Treatment, date: CalendarDay): boolean {
    // Built on first use: few accounts have an amitraz treatment with supers on.
    this.harvestsByHive ??= groupByKey(
      this.harvests.flatMap((harvest) => harvest.hiveIds.map((id) => ({ id, date: harvest.date }))),
      ({ id }) => id,
    );
    const wasHarvested = this.harvestsByHive
      .get(hiveId)
      ?.some((harvest) => harvest.date > startOn && harvest.date < date);
    return !wasHarvested || getSeason(date) === getSeason(endOn ?? startOn);
  }
}
