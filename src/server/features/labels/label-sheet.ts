import { buildHiveQrCode, LABEL_SHEET, LABELS_PER_PAGE } from '../../../domain/hives/hive-label';
import type { Apiary, Hive } from '../../../domain/records/registry';
import { addPdfPage, PDF_FONTS, type PdfDocument, POINTS_PER_MILLIMETER } from '../../pdf/create-pdf';

export interface LabelSheet {
  apiary: Apiary;
  hives: Hive[];
}

interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  maxFontSize: number;
}

// All lengths are in points, from the top left corner of a label.
const LABEL_WIDTH = LABEL_SHEET.labelWidth * POINTS_PER_MILLIMETER;
const LABEL_HEIGHT = LABEL_SHEET.labelHeight * POINTS_PER_MILLIMETER;
const COLUMN_GAP = LABEL_SHEET.columnGap * POINTS_PER_MILLIMETER;
const CORNER_RADIUS = 6;
const MIN_FONT_SIZE = 10;
const HIVE_NAME_BOX: TextBox = { x: 14, y: 2, width: 253, height: 70, maxFontSize: 58 };
const APIARY_NAME_BOX: TextBox = { x: 130, y: 78, width: 139, height: 100, maxFontSize: 28 };
/** The space around this square is the code's quiet zone. */
const QR_BOX = { x: 14, y: 78, size: 100 };

/** The font has no emoji, and would draw a placeholder box for each. */
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\p{Extended_Pictographic}?\ufe0f|\u200d|\u20e3/gu;

/** Selects the largest size at which `text` fits the box without a break inside a word. */
function selectFontSize(document: PdfDocument, text: string, { width, height, maxFontSize }: TextBox): void {
  const words = text.split(/(?<=[ -])/);
  for (let fontSize = maxFontSize; fontSize >= MIN_FONT_SIZE; fontSize -= 2) {
    document.fontSize(fontSize);
    const fitsWidth = words.every((word) => document.widthOfString(word) <= width);
    if (fitsWidth && document.heightOfString(text, { width }) <= height) return;
  }
}

function drawFittedText(document: PdfDocument, name: string, box: TextBox): void {
  const text = name.replace(EMOJI_PATTERN, '').trim();
  const { x, y, width, height } = box;
  selectFontSize(document, text, box);
  const freeHeight = Math.max(0, height - document.heightOfString(text, { width }));
  document.text(text, x, y + freeHeight / 2, { width, height, ellipsis: true });
}

function drawLabel(document: PdfDocument, hive: Hive, apiary: Apiary, appOrigin: string): void {
  // A cutting guide for plain paper.
  document.roundedRect(0, 0, LABEL_WIDTH, LABEL_HEIGHT, CORNER_RADIUS).lineWidth(0.25).stroke('#BBBBBB');
  drawFittedText(document.font(PDF_FONTS.bold), hive.name, HIVE_NAME_BOX);
  drawFittedText(document.font(PDF_FONTS.regular), apiary.name, APIARY_NAME_BOX);
  const { moduleCount, path } = buildHiveQrCode(appOrigin, hive.id);
  document.translate(QR_BOX.x, QR_BOX.y).scale(QR_BOX.size / moduleCount);
  document.path(path).fill('black');
}

/** Draws one label per hive, row by row, on a grid that is centred on the page. */
export async function drawLabelSheet(
  document: PdfDocument,
  { apiary, hives }: LabelSheet,
  appOrigin: string,
): Promise<void> {
  const { columnCount, rowCount } = LABEL_SHEET;
  const columnPitch = LABEL_WIDTH + COLUMN_GAP;
  const left = (document.page.width - columnCount * columnPitch + COLUMN_GAP) / 2;
  const top = (document.page.height - rowCount * LABEL_HEIGHT) / 2;

  for (const [hiveIndex, hive] of hives.entries()) {
    const cellIndex = hiveIndex % LABELS_PER_PAGE;
    if (hiveIndex > 0 && cellIndex === 0) await addPdfPage(document);
    const x = left + (cellIndex % columnCount) * columnPitch;
    const y = top + Math.floor(cellIndex / columnCount) * LABEL_HEIGHT;
    document.save().translate(x, y);
    drawLabel(document, hive, apiary, appOrigin);
    document.restore();
  }
}
