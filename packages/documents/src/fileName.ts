const MOST_BYTES = 255;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** iOS stores names decomposed, where one Korean syllable takes up to nine bytes. */
function storedBytes(text: string): number {
  return encodeURIComponent(text.normalize('NFD')).replace(/%../g, '.').length;
}

interface NameParts {
  kind: string;
  /** Any text. Only its letters and digits are kept, and only as many as fit. */
  about: string;
  period: string;
  extension: string;
}

/** "Timesheet_Harbor-Legal_2027-01-11_to_2027-01-17.pdf" */
export function fileName({ kind, about, period, extension }: NameParts): string {
  let room = MOST_BYTES - storedBytes(`${kind}__${period}.${extension}`);
  let words = '';
  for (const character of about.replace(/['’]/g, '').match(WORD)?.join('-') ?? '') {
    room -= storedBytes(character);
    if (room < 0) break;
    words += character;
  }
  return `${[kind, words, period].filter(Boolean).join('_')}.${extension}`;
}
