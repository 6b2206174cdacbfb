import { groupByKey } from '../../../domain/collections';
import type { RecordValues } from '../../../domain/records/registry';
import type { RegisterPeriod } from '../../../domain/registers/register-request';
import { addPdfPage, createPdf, PDF_FONTS, type PdfDocument } from '../../pdf/create-pdf';
import { drawTableBlock } from '../../pdf/draw-table-block';
import { layOutTables, PDF_COLORS, type PdfTable } from '../../pdf/table-layout';
import { normalizePdfText } from '../../pdf/wrap-text';
import type { RegisterFormatter } from './register-formatter';

const MARGINS = { top: 40, right: 36, bottom: 48, left: 36 };
const FOOTER_OFFSET = 12;

export interface Register {
  title: string;
  period: RegisterPeriod;
  keeper: Pick<RecordValues<'profiles'>, 'displayName' | 'keeperAddress' | 'napi' | 'siret'>;
  tables: PdfTable[];
  formatter: RegisterFormatter;
}

function formatPeriod({ period, formatter: { text, formatDay } }: Register): string {
  return text.formatPeriod(formatDay(period.from), formatDay(period.to));
}

function drawHeading(document: PdfDocument, register: Register): void {
  const { title, keeper } = register;
  const { text, formatDetail, formatDay, getLocalDay } = register.formatter;
  const keeperLines = [
    formatDetail(text.keeper, keeper.displayName),
    formatDetail(text.address, keeper.keeperAddress.replace(/\s*\n\s*/g, ', ')),
    formatDetail(text.napi, keeper.napi),
    formatDetail(text.siret, keeper.siret),
  ];
  document.font(PDF_FONTS.bold, 22).fillColor(PDF_COLORS.ink).text(title);
  document
    .font(PDF_FONTS.regular, 10)
    .fillColor(PDF_COLORS.muted)
    .text(`${formatPeriod(register)} · ${text.formatIssueDate(formatDay(getLocalDay(Date.now())))}`)
    .moveDown();
  document.fillColor(PDF_COLORS.ink).text(normalizePdfText(keeperLines.filter(Boolean).join('\n')), { lineGap: 2 });
}

/** Each page names its register and keeper, because a printed register is a binder of loose sheets. */
function drawFooter(document: PdfDocument, register: Register, pageLabel: string): void {
  const caption = normalizePdfText([register.title, register.keeper.displayName, formatPeriod(register)].join(' · '));
  const { page } = document;
  const y = page.maxY() + FOOTER_OFFSET;
  document.font(PDF_FONTS.regular, 8).fillColor(PDF_COLORS.muted);
  document.text(caption, MARGINS.left, y, { lineBreak: false });
  document.text(pageLabel, page.width - MARGINS.right - document.widthOfString(pageLabel), y, { lineBreak: false });
}

export function createRegisterPdf(register: Register): Promise<Buffer> {
  const { language, text } = register.formatter;
  const emptyRows = [{ cells: [], details: [text.noEntries] }];
  const tables = register.tables.map((table) => (table.rows.length > 0 ? table : { ...table, rows: emptyRows }));
  return createPdf({ title: register.title, language, layout: 'landscape', margins: MARGINS }, async (document) => {
    drawHeading(document, register);
    const blocksByPage = groupByKey(await layOutTables(document, tables), (block) => block.pageIndex);
    for (const [pageIndex, blocks] of blocksByPage) {
      if (pageIndex > 0) await addPdfPage(document);
      for (const block of blocks) drawTableBlock(document, block);
      drawFooter(document, register, text.formatPageNumber(pageIndex + 1, blocksByPage.size));
    }
  });
}
