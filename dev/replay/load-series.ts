import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { parseDecimal } from '../../src/domain/numbers';
import { normalizeReading, type Reading } from '../../src/domain/sensors/reading';
import type { HiveSite } from '../../src/domain/sensors/weight-causes';

export interface Series {
  name: string;
  apiary: string;
  site: HiveSite;
  /** Sorted by time. */
  readings: Reading[];
  swarmTimes: number[];
}

function readCsv<Column extends string>(filePath: string, requiredColumns: Column[]) {
  const content = readFileSync(filePath);
  const rows = parse<Record<string, string>>(filePath.endsWith('.gz') ? gunzipSync(content) : content, {
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
  const missingColumn = requiredColumns.find((column) => rows[0] && !(column in rows[0]));
  if (missingColumn) throw new Error(`${filePath} lacks the column "${missingColumn}".`);
  return rows as (Record<Column, string> & Record<string, string>)[];
}

function parseMeasurement(text = ''): number | null {
  const value = parseDecimal(text);
  return Number.isNaN(value) ? null : value;
}

function readReadings(filePath: string): Reading[] {
  const readings = readCsv(filePath, ['at', 'weightKg']).map((row) => {
    const at = Date.parse(row.at);
    if (Number.isNaN(at)) throw new Error(`${filePath} holds the invalid time "${row.at}".`);
    return normalizeReading({
      at,
      weightKg: parseMeasurement(row.weightKg),
      tempInC: parseMeasurement(row.tempInC),
      tempOutC: parseMeasurement(row.tempOutC),
    });
  });
  // As on the server, a repeated time counts once.
  return readings.sort((left, right) => left.at - right.at).filter(({ at }, index) => at !== readings[index - 1]?.at);
}

/** Reads `series.csv`, one `<series>.csv.gz` per row of it, and `events.csv` if there is one. */
export function loadSeries(directory: string): Series[] {
  const eventsPath = path.join(directory, 'events.csv');
  const events = existsSync(eventsPath) ? readCsv(eventsPath, ['series', 'at', 'kind']) : [];
  return readCsv(path.join(directory, 'series.csv'), ['series', 'apiary', 'lon']).map(({ series, apiary, lon }) => ({
    name: series,
    apiary,
    site: { longitude: parseMeasurement(lon), dropThresholdKg: null, riseThresholdKg: null },
    readings: readReadings(path.join(directory, `${series}.csv.gz`)),
    swarmTimes: events
      .filter((event) => event.series === series && event.kind === 'swarm')
      .map(({ at }) => Date.parse(at)),
  }));
}
