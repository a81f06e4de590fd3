/** A finished document, ready for the phone to write or print. */
export interface DocumentFile {
  /** Safe as a file name and inside a file URL, with its extension. */
  name: string;
  mimeType: string;
  /** `html` is printed to a PDF of that name; the other two are written as they are. */
  encoding: 'utf8' | 'base64' | 'html';
  content: string;
}

/** Without it, Excel and some text viewers take UTF-8 for an older encoding and garble accents. */
export const BYTE_ORDER_MARK = '\ufeff';
