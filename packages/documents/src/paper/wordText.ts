import { Paragraph, Tab, TextRun } from 'docx';
import type { StyleName } from './wordStyles';

// Hebrew, Arabic and the scripts between them. Word does not work out direction for itself.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;
const WORDS_AND_GAPS = /[\p{L}\p{M}]+|[^\p{L}\p{M}]+/gu;

interface Stretch {
  text: string;
  isRightToLeft: boolean;
}

function readsRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text) && RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '');
}

/** What lies between two words goes their way if they agree, and otherwise the whole text's. */
function stretchesOf(text: string): Stretch[] {
  if (!RIGHT_TO_LEFT.test(text)) return [{ text, isRightToLeft: false }];
  const overall = readsRightToLeft(text);
  const stretches: Stretch[] = [];
  text.match(WORDS_AND_GAPS)?.forEach((part, index, parts) => {
    const [before, after] = (
      LETTER.test(part) ? [part, part] : [parts[index - 1], parts[index + 1]]
    ).map(word => (word === undefined ? overall : readsRightToLeft(word)));
    const isRightToLeft = before === after ? before === true : overall;
    const last = stretches.at(-1);
    if (last?.isRightToLeft === isRightToLeft) last.text += part;
    else stretches.push({ text: part, isRightToLeft });
  });
  return stretches;
}

export function runs(typed: string): TextRun[] {
  return stretchesOf(typed).map(
    ({ text, isRightToLeft }) =>
      new TextRun({
        children: text.split(/(\t)/).map(part => (part === '\t' ? new Tab() : part)),
        rightToLeft: isRightToLeft || undefined,
      }),
  );
}

export function paragraph(style: StyleName, text: string, keepNext?: true): Paragraph {
  // Names stay under their labels; only running text turns to start from the right.
  const bidirectional = (style === 'NoteText' && readsRightToLeft(text)) || undefined;
  return new Paragraph({ style, keepNext, bidirectional, children: runs(text) });
}
