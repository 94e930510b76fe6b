import { decodePDFRawStream, PDFArray, PDFDocument, PDFRawStream } from 'pdf-lib';

/** Returns, for each page, the lines of text that pdf-lib drew with a standard font, in order. */
export async function readPdfTexts(file: string | Uint8Array): Promise<string[][]> {
  const pdf = await PDFDocument.load(file);
  return pdf.getPages().map(page => {
    const stream = (page.node.Contents() as PDFArray).lookup(0, PDFRawStream);
    const operators = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
    return [...operators.matchAll(/<([0-9A-F]*)> Tj/g)].map(([, hex]) =>
      Buffer.from(hex, 'hex').toString('latin1'),
    );
  });
}
