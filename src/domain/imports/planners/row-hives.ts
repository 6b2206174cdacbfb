import { MAX_NAME_LENGTH } from '../../limits';
import type { ResolvedHive } from '../hive-directory';
import type { PlanBuilder } from '../plan-builder';
import type { RowReader } from '../row-reader';

function readApiaryName(row: RowReader, { context }: PlanBuilder): string | undefined {
  if (!row.findCell('apiary')) return context.choices.apiaryName;
  return row.readText('apiary', MAX_NAME_LENGTH) ?? row.rejectField('apiary');
}

function resolveHives(row: RowReader, plan: PlanBuilder, splitNames: (text: string) => string[]): ResolvedHive[] {
  const parseNames = (text: string) => {
    const names = splitNames(text)
      .map((name) => name.trim())
      .filter(Boolean);
    return names.length > 0 && names.every((name) => name.length <= MAX_NAME_LENGTH) ? names : null;
  };
  const hiveNames = row.findCell('hive')
    ? row.readValue('hive', (cell) => parseNames(String(cell)))
    : parseNames(plan.context.choices.hiveName ?? '');
  if (!hiveNames) return row.rejectField('hive');
  const apiaryName = readApiaryName(row, plan);
  const hives = hiveNames.map((name) => plan.directory.resolveHive(name, apiaryName, row.location));
  return [...new Map(hives.map((hive) => [hive.id, hive])).values()];
}

/** It plans a hive that does not exist, so call it once the rest of the row is known to be usable. */
export function readHive(row: RowReader, plan: PlanBuilder): ResolvedHive {
  return resolveHives(row, plan, (text) => [text])[0] as ResolvedHive;
}

/** Like `readHive`, for a cell that may list several hives: "H1, H2". An app's export gives one name per line. */
export function readHiveList(row: RowReader, plan: PlanBuilder): ResolvedHive[] {
  const separator = row.findCell('hive')?.column.isVerbatim ? '\n' : /[,;+\n]/;
  return resolveHives(row, plan, (text) => (plan.directory.hasHive(text) ? [text] : text.split(separator)));
}
