/** Where an exported file waits for the share sheet. */
export type FilePath = string;

export interface ExportFiles {
  write(name: string, content: string, encoding: 'utf8' | 'base64'): Promise<FilePath>;
  /** Removes every exported file, printed PDFs included. */
  clear(): Promise<void>;
}

export interface PdfPrinter {
  /** Prints on US Letter with a 54-point margin. `name` ends in `.pdf`. */
  print(name: string, html: string): Promise<FilePath>;
}

export type ShareOutcome = 'done' | 'cancelled';

export interface ShareSheet {
  share(path: FilePath, mimeType: string): Promise<ShareOutcome>;
  saveToFiles(path: FilePath, mimeType: string): Promise<ShareOutcome>;
}
