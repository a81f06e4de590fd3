import { parse } from 'csv-parse/sync';
import mammoth from 'mammoth';
import { printPdf } from '../../../dev/server/printPdf';

// pdf2json reads this as it loads, and otherwise logs a warning for every file.
process.env.PDF2JSON_DISABLE_LOGS = '1';
const PdfParser = require('pdf2json');

const POINTS_PER_UNIT = 16;

export const readCsv = file => parse(Buffer.from(file.content), { bom: true, columns: true });

export async function readWord(file) {
  return (await mammoth.extractRawText({ buffer: Buffer.from(file.content, 'base64') })).value;
}

/** Prints the HTML, and gives each page's size in points and its text without white space. */
export async function readPdf(file) {
  const pdf = await printPdf(file.content);
  const { Pages } = await new Promise((resolve, reject) => {
    const parser = new PdfParser();
    parser.on('pdfParser_dataReady', resolve).on('pdfParser_dataError', reject);
    parser.parseBuffer(pdf, 0);
  });
  return Pages.map(({ Width, Height, Texts }) => ({
    size: [Width * POINTS_PER_UNIT, Height * POINTS_PER_UNIT],
    text: squeezed(Texts.flatMap(({ R }) => R.map(({ T }) => T)).join('')),
  }));
}

/** A PDF places words and need not store the spaces between them. */
export const squeezed = text => text.normalize('NFKC').replace(/[\s\u200e]/g, '');

/** What a text, Word or PDF file says, without white space. */
export async function readWords(file) {
  if (file.encoding === 'html') return (await readPdf(file)).map(page => page.text).join('');
  return squeezed(file.encoding === 'base64' ? await readWord(file) : file.content);
}
