import { MINUTE } from '@wagelight/core/time/instant';
import { exists } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfPrinter } from '../services/exports';
import { EXPORTS_FOLDER_NAME, makeRoomFor } from './exportFiles';
import { takeTurns } from './turns';

const US_LETTER = { width: 612, height: 792, padding: 54 };

// The library has one web view and remembers one promise.
const inTurn = takeTurns();

/** The library never answers when its web view fails to load. */
function withinAMinute(printing: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Printing the PDF timed out')), MINUTE);
    void printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const pdf: PdfPrinter = {
  print: (name, html) =>
    inTurn(async () => {
      const path = await makeRoomFor(name);
      await withinAMinute(
        generatePDF({
          ...US_LETTER,
          html,
          fileName: `${EXPORTS_FOLDER_NAME}/${name.replace(/\.pdf$/, '')}`,
          bgColor: '#FFFFFF',
          shouldPrintBackgrounds: true,
        }),
      );
      // The library reports success whether or not it wrote the file.
      if (!(await exists(path))) throw new Error('The PDF was not written');
      return path;
    }),
};
