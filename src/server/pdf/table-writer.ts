import { addPdfPage, PDF_FONTS, type PdfDocument } from './create-pdf';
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

export const PDF_COLORS = { ink: '#221B10', muted: '#534835', rule: '#B9AE98', tint: '#F6EEDD' };

const FONT_SIZE = 8.5;
const LINE_HEIGHT = 11.5;
const CELL_PADDING = 4;
const TITLE_FONT_SIZE = 12;
const TITLE_HEIGHT = 20;
const TABLE_GAP = 18;
/** A row of up to this many lines moves whole to the next page. A longer one is split. */
const MAX_UNSPLIT_LINES = 6;

const getRowHeight = (lineCount: number) => lineCount * LINE_HEIGHT + 2 * CELL_PADDING;

/** Draws a table from `document.y` down. Unlike pdfkit's tables, it repeats its header and splits a row across pages. */
export class TableWriter {
  private readonly left: number;
  private readonly width: number;
  private readonly columns: (PdfColumn & { textLeft: number; textWidth: number })[] = [];
  private readonly headerLines: TextLine[];
  private y: number;

  constructor(
    private readonly document: PdfDocument,
    private readonly table: PdfTable,
  ) {
    const { margins, width: pageWidth } = document.page;
    this.left = margins.left;
    this.width = pageWidth - margins.left - margins.right;
    this.y = document.y + TABLE_GAP;

    const scale = this.width / table.columns.reduce((total, column) => total + column.width, 0);
    let columnLeft = this.left;
    for (const column of table.columns) {
      this.columns.push({
        ...column,
        textLeft: columnLeft + CELL_PADDING,
        textWidth: column.width * scale - 2 * CELL_PADDING,
      });
      columnLeft += column.width * scale;
    }
    this.headerLines = this.layOutCells({ cells: table.columns.map((column) => column.title), isBold: true });
  }

  async drawTable(): Promise<void> {
    for (const [index, row] of this.table.rows.entries()) {
      const lines = [...this.layOutCells(row), ...this.layOutDetails(row)];
      const headerHeight = index === 0 ? TITLE_HEIGHT + getRowHeight(this.headerLines.length) : 0;
      const fitsPage = this.countFreeLines(headerHeight) >= Math.min(lines.length, MAX_UNSPLIT_LINES);
      if (!fitsPage) await this.startPage();
      else if (index === 0) this.drawHeader();

      while (lines.length > this.countFreeLines()) {
        this.drawLines(lines.splice(0, this.countFreeLines()));
        await this.startPage();
      }
      this.drawLines(lines);
      this.drawRule();
    }
    this.document.y = this.y;
  }

  private readonly measureText = (text: string) => this.document.widthOfString(text);

  private layOutCells({ cells, isBold }: PdfRow): TextLine[] {
    const font = isBold ? PDF_FONTS.bold : PDF_FONTS.regular;
    this.document.font(font, FONT_SIZE);
    const lines: TextLine[] = [];
    for (const [columnIndex, { textLeft, textWidth, isNumeric }] of this.columns.entries()) {
      for (const [lineIndex, text] of wrapText(cells[columnIndex] ?? '', textWidth, this.measureText).entries()) {
        const line = lines[lineIndex] ?? { font, color: PDF_COLORS.ink, spans: [] };
        line.spans.push({ text, x: isNumeric ? textLeft + textWidth - this.measureText(text) : textLeft });
        lines[lineIndex] = line;
      }
    }
    return lines;
  }

  private layOutDetails({ details = [] }: PdfRow): TextLine[] {
    const font = PDF_FONTS.regular;
    this.document.font(font, FONT_SIZE);
    const x = this.columns[1]?.textLeft ?? this.left;
    const texts = wrapText(details.join('\n'), this.left + this.width - CELL_PADDING - x, this.measureText);
    return texts.map((text) => ({ font, color: PDF_COLORS.muted, spans: [{ text, x }] }));
  }

  private countFreeLines(reservedHeight = 0): number {
    return Math.floor((this.document.page.maxY() - this.y - reservedHeight - 2 * CELL_PADDING) / LINE_HEIGHT);
  }

  private async startPage(): Promise<void> {
    await addPdfPage(this.document);
    this.y = this.document.page.margins.top;
    this.drawHeader();
  }

  private drawHeader(): void {
    this.document
      .font(PDF_FONTS.bold, TITLE_FONT_SIZE)
      .fillColor(PDF_COLORS.ink)
      .text(this.table.title, this.left, this.y, { lineBreak: false });
    this.y += TITLE_HEIGHT;
    this.document.rect(this.left, this.y, this.width, getRowHeight(this.headerLines.length)).fill(PDF_COLORS.tint);
    this.drawLines(this.headerLines);
  }

  private drawLines(lines: readonly TextLine[]): void {
    for (const [index, { font, color, spans }] of lines.entries()) {
      const y = this.y + CELL_PADDING + index * LINE_HEIGHT;
      this.document.font(font, FONT_SIZE).fillColor(color);
      for (const { text, x } of spans) this.document.text(text, x, y, { lineBreak: false });
    }
    this.y += getRowHeight(lines.length);
  }

  private drawRule(): void {
    this.document
      .moveTo(this.left, this.y)
      .lineTo(this.left + this.width, this.y)
      .lineWidth(0.5)
      .stroke(PDF_COLORS.rule);
  }
}
