import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { Language } from '../../domain/language';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_MIME_TYPE = 'application/pdf';
export const POINTS_PER_MILLIMETER = 72 / 25.4;

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Arguments for `document.font`. Bitter covers Latin and Cyrillic, where PDF's built-in fonts stop at Windows-1252. */
export const PDF_FONTS = {
  regular: resolveModule('@expo-google-fonts/bitter/400Regular/Bitter_400Regular.ttf'),
  bold: resolveModule('@expo-google-fonts/bitter/700Bold/Bitter_700Bold.ttf'),
};

interface PdfOptions extends Pick<PDFKit.PDFDocumentOptions, 'layout' | 'margin' | 'margins'> {
  title: string;
  language: Language;
}

/** Resolves to an A4 PDF. `drawContent` receives it on its first page, with the regular font selected. */
export async function createPdf(
  { title, language, ...pageOptions }: PdfOptions,
  drawContent: (document: PdfDocument) => Promise<void> | void,
): Promise<Buffer> {
  // Loaded on first use, which keeps it out of an idle server's memory.
  const { default: PDFDocument } = await import('pdfkit');
  const document = new PDFDocument({
    size: 'A4',
    font: PDF_FONTS.regular,
    lang: language,
    displayTitle: true,
    info: { Title: title, Creator: 'Hivelog' },
    ...pageOptions,
  });
  const content = buffer(document);
  await drawContent(document);
  document.end();
  return content;
}

/** Yields to the event loop first, so that a long document does not block other requests. */
export async function addPdfPage(document: PdfDocument): Promise<void> {
  await setImmediate();
  document.addPage();
}
