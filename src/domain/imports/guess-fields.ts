import { type Cell, splitWords } from './cells';
import { guessField, isPlainIdentifier, mentionsHarvest, parseHiveHeader } from './headers';
import { isWrittenDate, parseDate } from './parse-date';
import { parseQuantity } from './parse-number';
import { type ImportField, type ImportKind, isKindField, isScoreField } from './protocol';
import { hasMostly, listValues, type Table } from './tables';

type GuessedFields = (ImportField | undefined)[];

/** Below this share of rows, a "Treatment" column is a remark in a log of visits. */
const MIN_TREATED_SHARE = 0.8;

const isQuantity = (cell: Cell) => parseQuantity(cell, null) !== null && !isWrittenDate(cell);
const parseAnyDate = (cell: Cell) => parseDate(cell, 'dmy') ?? parseDate(cell, 'mdy');

/** Lists the columns that may date a row: those with a date's header, or else those that hold dates. */
export function listDateColumns(table: Table): number[] {
  const fields = table.headers.map(guessField);
  const namedIndexes = fields.flatMap((field, index) => (field === 'date' ? index : []));
  const hasDates = (index: number) => hasMostly(table, index, (cell) => parseAnyDate(cell) !== null);
  if (namedIndexes.some(hasDates)) return namedIndexes.filter(hasDates);
  const datedIndexes = fields.flatMap((field, index) => {
    const isDated = field === 'time' ? hasDates(index) : field !== 'endDate' && hasMostly(table, index, isWrittenDate);
    return isDated ? index : [];
  });
  return datedIndexes.length > 0 ? datedIndexes : namedIndexes;
}

export function guessKind(table: Table, fileName: string): { kind: ImportKind; isCertain: boolean } {
  const fields = table.headers.map(guessField);
  const hasField = (...names: ImportField[]) => names.some((name) => fields.includes(name));
  const [dateIndex] = listDateColumns(table);
  const treatedCount = listValues(table, fields.indexOf('product')).length;

  if (dateIndex === undefined && !hasField('weight', 'product')) {
    return { kind: 'hives', isCertain: !fields.some(isScoreField) };
  }
  if (fields.some(isScoreField) || hasField('swarming', 'queenSeen', 'eggsSeen'))
    return { kind: 'visits', isCertain: true };
  if (hasField('product') && (hasField('dose', 'batch') || treatedCount >= table.rows.length * MIN_TREATED_SHARE))
    return { kind: 'treatments', isCertain: true };

  const hasHiveColumns =
    !hasField('hive') &&
    table.headers.some((header, index) => {
      const mayNameHive = parseHiveHeader(header).field || /\d|hive|ruche/.test(splitWords(header).join(' '));
      return mayNameHive && hasMostly(table, index, isQuantity);
    });
  if (!hasField('weight', 'tempIn', 'honeyType') && !hasHiveColumns)
    return {
      kind: hasField('queenYear', 'origin', 'latitude') ? 'hives' : 'visits',
      isCertain: !hasField('hiveType') || hasField('queenYear'),
    };

  if (hasField('honeyType') || table.headers.some(mentionsHarvest)) return { kind: 'harvests', isCertain: true };
  const hasTimes = hasMostly(table, dateIndex ?? -1, (cell) => Boolean(parseAnyDate(cell)?.time?.timeOfDay));
  if (hasTimes || hasField('time', 'tempIn', 'tempOut', 'battery')) return { kind: 'readings', isCertain: true };
  if ([fileName, table.name].some(mentionsHarvest)) return { kind: 'harvests', isCertain: true };
  // A weight per hive and day may be honey taken, or the hive on a scale.
  return { kind: hasField('hive') ? 'harvests' : 'readings', isCertain: hasField('supers') };
}

/** Resolves the headers whose meaning depends on the kind of table, or on the column's values. */
function adaptField(table: Table, kind: ImportKind, index: number): ImportField | undefined {
  const field = guessField(table.headers[index] ?? '');
  if (kind === 'treatments' && field === 'weight') return 'dose';
  if (kind === 'harvests' && field === 'hiveType') return 'honeyType';
  if (kind === 'harvests' && field === 'weight' && hasMostly(table, index, (cell) => !isQuantity(cell)))
    return 'honeyType';
  return field !== 'date' && isKindField(kind, field) ? field : undefined;
}

function assignHiveColumns(table: Table, kind: ImportKind, fields: GuessedFields): GuessedFields {
  const hiveHeaders = table.headers.map(parseHiveHeader);
  const namesWeight = fields.includes('weight') || hiveHeaders.some(({ field }) => field === 'weight');
  return hiveHeaders.map(({ field, hiveName }, index) => {
    if (fields[index] || !hiveName) return fields[index];
    if (field) return isKindField(kind, field) ? field : undefined;
    return !namesWeight && !fields.includes('tempIn') && hasMostly(table, index, isQuantity) ? 'weight' : undefined;
  });
}

/** Returns a field per column. Of two columns with the same meaning, the first takes it. */
export function guessFields(table: Table, kind: ImportKind): ImportField[] {
  const [dateIndex] = listDateColumns(table);
  let fields: GuessedFields = table.headers
    .map((_, index) => (index === dateIndex ? 'date' : adaptField(table, kind, index)))
    .map((field, index, allFields) => (allFields.indexOf(field) === index ? field : undefined));

  if (!fields.includes('hive') && kind === 'hives') {
    const nameIndex = table.headers
      .map((header) => splitWords(header).join())
      .findIndex((key) => /^(name|nom)$/.test(key));
    const hiveIndex = nameIndex >= 0 ? nameIndex : table.headers.findIndex(isPlainIdentifier);
    fields = fields.map((field, index) => (index === hiveIndex ? 'hive' : field));
  }
  if (!fields.includes('hive') && isKindField(kind, 'weight')) fields = assignHiveColumns(table, kind, fields);
  return fields.map((field) => field ?? getFallbackField(kind));
}

/** A reading has no notes. */
export function getFallbackField(kind: ImportKind): ImportField {
  return kind === 'readings' ? 'ignore' : 'notes';
}
