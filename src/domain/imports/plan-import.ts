import { importTerms } from '../text/import-terms';
import type { Sheet } from './cells';
import { ImportRefusal } from './limits';
import { resolveMapping } from './mapping';
import { PlanBuilder } from './plan-builder';
import type { ImportPlan, PlanContext } from './plan-types';
import { planHarvest } from './planners/plan-harvest';
import { planHive } from './planners/plan-hive';
import { planReading } from './planners/plan-reading';
import { planTreatment } from './planners/plan-treatment';
import { planVisit } from './planners/plan-visit';
import type { ImportKind, ImportPreview } from './protocol';
import { abbreviateCell, type CellFormats, RowReader, RowRejection } from './row-reader';
import { iterateSourceRows, type SourceItem } from './source-rows';
import { listTables, listValues } from './tables';
import type { VendorExport } from './vendors/vendor-rows';

const SAMPLE_SEARCH_COUNT = 50;
const COLUMN_SAMPLE_COUNT = 3;

const ROW_PLANNERS: Record<ImportKind, (row: RowReader, plan: PlanBuilder) => void> = {
  visits: planVisit,
  harvests: planHarvest,
  hives: planHive,
  treatments: planTreatment,
  readings: planReading,
};

function planRows(
  items: Iterable<SourceItem>,
  formats: CellFormats,
  context: PlanContext,
  description: Pick<ImportPreview, 'source' | 'table' | 'questions'>,
): ImportPlan {
  const plan = new PlanBuilder(context);
  for (const item of items) {
    if ('code' in item) {
      plan.addProblem(item);
      continue;
    }
    try {
      ROW_PLANNERS[item.kind](new RowReader(item, formats, context.now), plan);
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      plan.addProblem({ ...item.location, ...error.cause });
    }
  }
  return { preview: { ...description, ...plan.buildSummary() }, iterateBatches: () => plan.iterateBatches() };
}

export function planVendorExport({ source, items }: VendorExport, context: PlanContext): ImportPlan {
  return planRows(items, { dateOrder: null, decimalMark: null }, context, { source, table: null, questions: [] });
}

/** @throws ImportRefusal */
export function planSpreadsheet(sheets: Sheet[], fileName: string, context: PlanContext): ImportPlan {
  const tables = listTables(sheets, importTerms[context.language].sheetName);
  const headerCounts = tables.map(({ knownHeaderCount }) => knownHeaderCount);
  const tableIndex = context.choices.tableIndex ?? headerCounts.indexOf(Math.max(...headerCounts));
  const table = tables[tableIndex];
  if (!table) throw new ImportRefusal('emptyFile', 'The file has no rows of data.');

  const mapping = resolveMapping(table, fileName, context);
  const { kind, dateOrder, questions } = mapping;
  const isTableAmbiguous =
    context.choices.tableIndex === undefined && headerCounts.filter((count) => count >= 2).length > 1;
  const columns = mapping.columns.map((column) => {
    const values = listValues(table, column.index, SAMPLE_SEARCH_COUNT).map(abbreviateCell);
    return {
      ...column,
      header: abbreviateCell(column.header),
      samples: [...new Set(values)].slice(0, COLUMN_SAMPLE_COUNT),
    };
  });
  return planRows(iterateSourceRows(table, mapping), mapping, context, {
    source: 'spreadsheet',
    table: { tableNames: tables.map(({ name }) => abbreviateCell(name)), tableIndex, kind, columns, dateOrder },
    questions: isTableAmbiguous ? [{ code: 'table' }, ...questions] : questions,
  });
}
