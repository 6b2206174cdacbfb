import { setImmediate } from 'node:timers/promises';
import { sumBy } from '../../domain/collections';
import { PDF_FONTS, type PdfDocument } from './create-pdf';
import { wrapText } from './wrap-text';

export interface PdfColumn {
  title: string;
  /** Relative to the other columns. */
  width: number;
  isNumeric?: boolean;
}

export interface PdfRow {
  cells: string[];
  /** Paragraphs under the cells, which span every column but the first. Blank ones take no space. */
  details?: string[];
  isBold?: boolean;
}

export interface PdfTable {
  title: string;
  columns: PdfColumn[];
  rows: PdfRow[];
}

/** The texts that share one baseline. */
interface TextLine {
  font: string;
  color: string;
  spans: { text: string; x: number }[];
}

/** A header, a row, or the part of a row that fits a page. */
export interface TableBlock {
  pageIndex: number;
  top: number;
  lines: TextLine[];
  /** Set on a header only. It stands above `top`. */
  title?: string;
}

type BlockContent = Pick<TableBlock, 'lines' | 'title'>;

interface ColumnBox {
  textLeft: number;
  textWidth: number;
  isNumeric?: boolean;
}

export const PDF_COLORS = { ink: '#221B10', muted: '#534835', rule: '#B9AE98', tint: '#F6EEDD' };

export const FONT_SIZE = 8.5;
export const LINE_HEIGHT = 11.5;
export const CELL_PADDING = 4;
export const TITLE_HEIGHT = 20;
const TABLE_GAP = 18;
/** A row of up to this many lines moves whole to the next page. A longer one is split. */
const MAX_UNSPLIT_LINES = 6;

export const getRowHeight = (lineCount: number) => lineCount * LINE_HEIGHT + 2 * CELL_PADDING;

function layOutColumns({ page }: PdfDocument, columns: readonly PdfColumn[]): ColumnBox[] {
  const totalWidth = sumBy(columns, (column) => column.width);
  const scale = (page.width - page.margins.left - page.margins.right) / totalWidth;
  const boxes: ColumnBox[] = [];
  let left = page.margins.left;
  for (const { width, isNumeric } of columns) {
    boxes.push({ textLeft: left + CELL_PADDING, textWidth: width * scale - 2 * CELL_PADDING, isNumeric });
    left += width * scale;
  }
  return boxes;
}

function layOutRow(
  document: PdfDocument,
  boxes: readonly ColumnBox[],
  { cells, details = [], isBold }: PdfRow,
): TextLine[] {
  const font = isBold ? PDF_FONTS.bold : PDF_FONTS.regular;
  document.font(font, FONT_SIZE);
  const measureText = (text: string) => document.widthOfString(text);

  const lines: TextLine[] = [];
  for (const [columnIndex, { textLeft, textWidth, isNumeric }] of boxes.entries()) {
    for (const [lineIndex, text] of wrapText(cells[columnIndex] ?? '', textWidth, measureText).entries()) {
      const line = lines[lineIndex] ?? { font, color: PDF_COLORS.ink, spans: [] };
      line.spans.push({ text, x: isNumeric ? textLeft + textWidth - measureText(text) : textLeft });
      lines[lineIndex] = line;
    }
  }

  const { margins, width: pageWidth } = document.page;
  const detailLeft = boxes[1]?.textLeft ?? margins.left;
  const detailWidth = pageWidth - margins.right - CELL_PADDING - detailLeft;
  for (const text of wrapText(details.join('\n'), detailWidth, measureText))
    lines.push({ font, color: PDF_COLORS.muted, spans: [{ text, x: detailLeft }] });
  return lines;
}

/**
 * Positions `tables` from `document.y` down, and draws nothing, so that the page count is known without buffering pages.
 * Unlike pdfkit's tables, it repeats a header on each page and splits a long row across pages.
 */
export async function layOutTables(document: PdfDocument, tables: readonly PdfTable[]): Promise<TableBlock[]> {
  const blocks: TableBlock[] = [];
  let pageIndex = 0;
  let top = document.y;

  function countFreeLines(reservedHeight = 0): number {
    return Math.floor((document.page.maxY() - top - reservedHeight - 2 * CELL_PADDING) / LINE_HEIGHT);
  }

  function addBlock({ lines, title }: BlockContent): void {
    if (title) top += TITLE_HEIGHT;
    blocks.push({ pageIndex, top, lines, title });
    top += getRowHeight(lines.length);
  }

  /** Yields to the event loop, so that a long table does not block other requests. */
  async function startPage(header: BlockContent): Promise<void> {
    await setImmediate();
    pageIndex += 1;
    top = document.page.margins.top;
    addBlock(header);
  }

  for (const { title, columns, rows } of tables) {
    const boxes = layOutColumns(document, columns);
    const headerRow = { cells: columns.map((column) => column.title), isBold: true };
    const header = { title, lines: layOutRow(document, boxes, headerRow) };
    top += TABLE_GAP;
    for (const [index, row] of rows.entries()) {
      const lines = layOutRow(document, boxes, row);
      const headerHeight = index === 0 ? TITLE_HEIGHT + getRowHeight(header.lines.length) : 0;
      if (countFreeLines(headerHeight) < Math.min(lines.length, MAX_UNSPLIT_LINES)) await startPage(header);
      else if (index === 0) addBlock(header);

      while (lines.length > countFreeLines()) {
        addBlock({ lines: lines.splice(0, countFreeLines()) });
        await startPage(header);
      }
      addBlock({ lines });
    }
  }
  return blocks;
}
