import type { CalendarDay } from '../calendar-day';
import { groupByKey, splitIntoChunks } from '../collections';
import { getRetentionCutoff, type ReadingInput } from '../sensors/reading';
import { importTerms } from '../text/import-terms';
import { DAY_MS } from '../time';
import { HiveDirectory, type ResolvedHive } from './hive-directory';
import { ImportRefusal, MAX_IMPORT_RECORDS, MAX_LISTED_PROBLEMS } from './limits';
import {
  type ImportBatch,
  type PlanContext,
  type PlannedRecord,
  READING_BATCH_SIZE,
  RECORD_BATCH_SIZE,
} from './plan-types';
import type { ImportKind, ImportPreview, ImportProblem, RecordCounts, SampleRecord } from './protocol';

const MAX_SAMPLES = 3;
const MAX_LISTED_HIVE_NAMES = 12;

/** Keeps the readings of one UTC day together, because an old day is summarized in one statement. */
function* iterateReadingBatches(hiveId: string, hiveReadings: Iterable<ReadingInput>): Iterable<ImportBatch> {
  let readings: ReadingInput[] = [];
  for (const dayReadings of groupByKey(hiveReadings, ({ at }) => Math.floor(at / DAY_MS)).values()) {
    readings = readings.concat(dayReadings);
    if (readings.length < READING_BATCH_SIZE) continue;
    yield { type: 'readings', hiveId, readings };
    readings = [];
  }
  if (readings.length > 0) yield { type: 'readings', hiveId, readings };
}

/** Collects what a file would add. */
export class PlanBuilder {
  readonly directory: HiveDirectory;
  /** By id. Apiaries and hives are in `directory`. */
  readonly records = new Map<string, PlannedRecord>();
  /** By hive id, then by instant. */
  readonly readings = new Map<string, Map<number, ReadingInput>>();
  private readonly occurrenceCounts = new Map<string, number>();
  private readonly hiveIds = new Set<string>();
  private readonly days = new Set<CalendarDay>();
  private readonly counts: RecordCounts = {};
  private readonly samples: SampleRecord[] = [];
  private readonly problems: ImportProblem[] = [];
  private problemCount = 0;

  constructor(readonly context: PlanContext) {
    this.directory = new HiveDirectory(context, importTerms[context.language].defaultApiaryName);
  }

  /** Two identical rows, such as two supers of the same weight, get different ids, and the same ones at each import. */
  deriveUniqueId(parts: unknown[]): string {
    const key = JSON.stringify(parts);
    const occurrenceCount = (this.occurrenceCounts.get(key) ?? 0) + 1;
    this.occurrenceCounts.set(key, occurrenceCount);
    return this.context.deriveId([...parts, occurrenceCount]);
  }

  /** Adds one record or reading to the preview. */
  countRecord(kind: ImportKind, hives: ResolvedHive[], day: CalendarDay | null, fields: SampleRecord['fields']): void {
    const count = (this.counts[kind] ?? 0) + 1;
    if (count > MAX_IMPORT_RECORDS)
      throw new ImportRefusal('tableTooLarge', `The file holds more than ${MAX_IMPORT_RECORDS} records.`);
    this.counts[kind] = count;
    for (const { id } of hives) this.hiveIds.add(id);
    if (day && kind !== 'hives') this.days.add(day);
    if (count <= MAX_SAMPLES) this.samples.push({ kind, hiveNames: hives.map(({ name }) => name), day, fields });
  }

  addProblem(problem: ImportProblem): void {
    this.problemCount += 1;
    if (this.problems.length < MAX_LISTED_PROBLEMS) this.problems.push(problem);
  }

  buildSummary(): Omit<ImportPreview, 'source' | 'table' | 'questions'> {
    const days = [...this.days].sort();
    const cutoff = getRetentionCutoff(this.context.now);
    const instants = [...this.readings.values()].flatMap((readings) => [...readings.keys()]);
    const newHives = [...this.directory.newHives.values()];
    const sampleGroups = [...groupByKey(this.samples, ({ kind }) => kind).values()];
    return {
      counts: this.counts,
      hiveCount: this.hiveIds.size,
      newHiveCount: newHives.length,
      newHiveNames: newHives.slice(0, MAX_LISTED_HIVE_NAMES).map(({ fields }) => String(fields.name)),
      summarizedCount: instants.filter((at) => at < cutoff).length,
      from: days[0] ?? null,
      to: days[days.length - 1] ?? null,
      samples: sampleGroups.flatMap((samples) => samples.slice(0, sampleGroups.length > 1 ? 1 : MAX_SAMPLES)),
      problemCount: this.problemCount,
      problems: this.problems,
    };
  }

  *iterateBatches(): Iterable<ImportBatch> {
    const { newApiaries, newHives } = this.directory;
    const allRecords = [...newApiaries.values(), ...newHives.values(), ...this.records.values()];
    for (const records of splitIntoChunks(allRecords, RECORD_BATCH_SIZE))
      yield { type: 'records', records, mergesVisits: true };
    for (const [hiveId, readings] of this.readings) yield* iterateReadingBatches(hiveId, readings.values());
  }
}
