import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { ImportRefusal } from '../../src/domain/imports/limits';
import type { ImportPreview } from '../../src/domain/imports/protocol';
import { getLocalTimeZone } from '../../src/domain/time-zone';
import { createId } from '../../src/server/create-id';
import { openImportFile } from '../../src/server/features/imports/open-file';
import { planFile } from '../../src/server/features/imports/parsing/plan-file';
import { planArchive } from '../../src/server/features/imports/plan-archive';
import { ZipArchive } from '../../src/server/features/imports/zip-archive';

/** Plans the file for an empty account, in metric units and the local time zone. */
async function loadPreview(filePath: string): Promise<ImportPreview> {
  const content = await openImportFile({
    byteCount: (await stat(filePath)).size,
    iterateRange: (start, end) => createReadStream(filePath, { start, end: end - 1 }),
  });
  const userId = createId();
  if (content instanceof ZipArchive) return (await planArchive(content, userId)).preview;
  const { preview } = await planFile({
    content,
    userId,
    fileName: path.basename(filePath),
    request: {
      timeZone: getLocalTimeZone(),
      language: 'en',
      weightUnit: 'kg',
      temperatureUnit: 'celsius',
      choices: {},
    },
    ownedHives: { apiaries: [], hives: [] },
  });
  return preview;
}

/** For an app's export, `kind` and `records` describe its visits if it has any, and `counts` lists everything. */
function summarizePreview({ source, table, counts, hiveCount, from, to, problems, questions }: ImportPreview) {
  const [firstKind = null] = Object.keys(counts) as (keyof typeof counts)[];
  const kind = table?.kind ?? (counts.visits ? 'visits' : firstKind);
  return {
    kind,
    records: (kind && counts[kind]) ?? 0,
    hives: hiveCount,
    from,
    to,
    problems,
    questions,
    source,
    counts,
    columns: table?.columns.map(({ header, field, unit, scale, isInverted }) => ({
      header,
      field,
      unit,
      scale,
      isInverted,
    })),
  };
}

async function printPreview(filePath: string): Promise<void> {
  try {
    console.log(JSON.stringify(summarizePreview(await loadPreview(filePath))));
  } catch (error) {
    process.exitCode = 1;
    if (!(error instanceof ImportRefusal)) return console.error(String(error));
    const problems = [{ code: error.code, message: error.message }];
    console.log(JSON.stringify({ kind: null, records: 0, hives: 0, from: null, to: null, problems, questions: [] }));
  }
}

const [fileArgument] = process.argv.slice(2);
// npm runs a script in the project's root, and sets INIT_CWD to the caller's directory.
if (fileArgument) await printPreview(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
else {
  console.error('Usage: npm run -s import:preview -- FILE');
  process.exitCode = 2;
}
