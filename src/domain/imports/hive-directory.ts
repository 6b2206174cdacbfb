import { groupByKey } from '../collections';
import { foldText } from '../strings';
import type { PlanContext, PlannedRecord } from './plan-types';
import type { RowLocation } from './protocol';
import { RowRejection } from './row-reader';

export interface ResolvedHive {
  id: string;
  name: string;
  apiaryId: string;
}

function toNameKey(name: string): string {
  return foldText(name.normalize('NFKC')).replace(/\s+/g, ' ');
}

/** Matches the names in a file with the keeper's own apiaries and hives, and plans those that do not exist. */
export class HiveDirectory {
  readonly newApiaries = new Map<string, PlannedRecord>();
  readonly newHives = new Map<string, PlannedRecord>();
  private readonly resolvedHives = new Map<string, ResolvedHive>();
  private readonly apiariesByKey;
  private readonly hivesByKey;

  constructor(
    private readonly context: PlanContext,
    private readonly defaultApiaryName: string,
  ) {
    this.apiariesByKey = groupByKey(context.apiaries, ({ name }) => toNameKey(name));
    this.hivesByKey = groupByKey(context.hives, ({ name }) => toNameKey(name));
  }

  hasHive(hiveName: string): boolean {
    return this.hivesByKey.has(toNameKey(hiveName));
  }

  /** Finds an existing apiary that holds, or once held, a hive. */
  findStockedApiaryId(apiaryName: string): string | null {
    const apiaryId = this.apiariesByKey.get(toNameKey(apiaryName))?.[0]?.id ?? '';
    return this.context.hives.some(({ apiaryIds }) => apiaryIds.includes(apiaryId)) ? apiaryId : null;
  }

  /** @throws RowRejection when several hives have that name and `apiaryName` does not tell them apart */
  resolveHive(hiveName: string, apiaryName: string | undefined, location: RowLocation): ResolvedHive {
    const cacheKey = `${apiaryName ?? ''}\0${hiveName}`;
    const hive =
      this.resolvedHives.get(cacheKey) ??
      this.findExistingHive(hiveName, apiaryName) ??
      this.planHive(hiveName, this.resolveApiaryId(apiaryName ?? this.defaultApiaryName, location), location);
    this.resolvedHives.set(cacheKey, hive);
    return hive;
  }

  private findExistingHive(hiveName: string, apiaryName: string | undefined): ResolvedHive | undefined {
    const namedApiaryIds = this.apiariesByKey.get(toNameKey(apiaryName ?? ''))?.map(({ id }) => id) ?? [];
    const isNamedApiary = (apiaryId: string) => apiaryName === undefined || namedApiaryIds.includes(apiaryId);
    const sameNameHives = this.hivesByKey.get(toNameKey(hiveName)) ?? [];
    const hivesInApiary = sameNameHives.filter(({ apiaryId }) => isNamedApiary(apiaryId));
    const matches =
      hivesInApiary.length > 0 ? hivesInApiary : sameNameHives.filter(({ apiaryIds }) => apiaryIds.some(isNamedApiary));
    if (matches.length > 1) throw new RowRejection({ code: 'ambiguousHive', field: 'hive', value: hiveName });
    return matches[0];
  }

  private resolveApiaryId(name: string, location: RowLocation): string {
    const existingId = this.apiariesByKey.get(toNameKey(name))?.[0]?.id;
    const id = existingId ?? this.context.deriveId(['apiaries', toNameKey(name)]);
    if (!existingId && !this.newApiaries.has(id))
      this.newApiaries.set(id, { table: 'apiaries', id, fields: { name }, location });
    return id;
  }

  private planHive(name: string, apiaryId: string, location: RowLocation): ResolvedHive {
    const id = this.context.deriveId(['hives', apiaryId, toNameKey(name)]);
    if (!this.newHives.has(id)) this.newHives.set(id, { table: 'hives', id, fields: { name, apiaryId }, location });
    return { id, name, apiaryId };
  }
}
