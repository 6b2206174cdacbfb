import { setImmediate } from 'node:timers/promises';
import type { RecordValues } from '../../../domain/records/registry';
import type { RegisterPeriod } from '../../../domain/registers/register-request';
import { createPdf, PDF_FONTS, type PdfDocument } from '../../pdf/create-pdf';
import { PDF_COLORS, type PdfTable, TableWriter } from '../../pdf/table-writer';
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
async function drawFooters(document: PdfDocument, register: Register): Promise<void> {
  const { title, keeper, formatter } = register;
  const caption = normalizePdfText([title, keeper.displayName, formatPeriod(register)].join(' · '));
  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    await setImmediate();
    const page = document.switchToPage(index);
    const pageLabel = formatter.text.formatPageNumber(index + 1, pageCount);
    const y = page.maxY() + FOOTER_OFFSET;
    document.font(PDF_FONTS.regular, 8).fillColor(PDF_COLORS.muted);
    document.text(caption, MARGINS.left, y, { lineBreak: false });
    document.text(pageLabel, page.width - MARGINS.right - document.widthOfString(pageLabel), y, { lineBreak: false });
  }
}

export function createRegisterPdf(register: Register): Promise<Buffer> {
  const { language, text } = register.formatter;
  const emptyRows = [{ cells: [], details: [text.noEntries] }];
  return createPdf(
    { title: register.title, language, layout: 'landscape', margins: MARGINS, bufferPages: true },
    async (document) => {
      drawHeading(document, register);
      for (const table of register.tables)
        await new TableWriter(document, { ...table, rows: table.rows.length > 0 ? table.rows : emptyRows }).drawTable();
      await drawFooters(document, register);
    },
  );
}
