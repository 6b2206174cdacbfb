import { PDFiumLibrary } from '@hyzyla/pdfium';

const pdfium = await PDFiumLibrary.init();

/** Resolves to the text of each page. */
export async function extractPdfText(content) {
  const document = await pdfium.loadDocument(content);
  return [...document.pages()].map((page) => page.getText());
}

/** Resolves to `{width, height, data}`, with four bytes per pixel and `scale` pixels per point. */
export async function renderPdfPage(content, pageIndex, scale) {
  const document = await pdfium.loadDocument(content);
  return document.getPage(pageIndex).render({ scale, render: 'bitmap' });
}
