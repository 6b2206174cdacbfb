import { PDF_FONTS, type PdfDocument } from './create-pdf';
import {
  CELL_PADDING,
  FONT_SIZE,
  getRowHeight,
  LINE_HEIGHT,
  PDF_COLORS,
  type TableBlock,
  TITLE_HEIGHT,
} from './table-layout';

const TITLE_FONT_SIZE = 12;

export function drawTableBlock(document: PdfDocument, { top, lines, title }: TableBlock): void {
  const { left } = document.page.margins;
  const right = document.page.width - document.page.margins.right;
  const height = getRowHeight(lines.length);
  if (title) {
    document.font(PDF_FONTS.bold, TITLE_FONT_SIZE).fillColor(PDF_COLORS.ink);
    document.text(title, left, top - TITLE_HEIGHT, { lineBreak: false });
    document.rect(left, top, right - left, height).fill(PDF_COLORS.tint);
  } else {
    const bottom = top + height;
    document.moveTo(left, bottom).lineTo(right, bottom).lineWidth(0.5).stroke(PDF_COLORS.rule);
  }
  for (const [index, { font, color, spans }] of lines.entries()) {
    const y = top + CELL_PADDING + index * LINE_HEIGHT;
    document.font(font, FONT_SIZE).fillColor(color);
    for (const { text, x } of spans) document.text(text, x, y, { lineBreak: false });
  }
}
