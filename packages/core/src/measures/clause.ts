const MARKS = /[,;.!?…—–\n，；。！？-]/g;
const ONLY_MARKS = /^[\s,;.!?…—–，；。！？¿¡"“”'‘’()*•-]*$/;

const ABBREVIATIONS = new Set(
  `mr mrs ms dr jr sr st ave etc vs approx appt dept govt inc co corp ltd est hr hrs min mins
  mo wk yr soc sec jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur
  thurs fri sat sun sra srta dra ud uds aprox ej núm pág ee uu ene abr dic`.split(/\s+/),
);

/** "U.S", "9a.m" and the "J" of a name, but not the word "I". */
const INITIALS = /^(?:[\d:]*(?:[A-Za-z]\.)+[A-Za-z]|[A-HJ-Za-z])$/;

function isFullStop(before: string, after: string): boolean {
  // Inside "1,270.00", "a.m." or "ssa.gov". In "wages.Then" the space was only left out.
  if (/^(?![A-Z][a-z])[A-Za-z\d]/.test(after)) return false;
  const isListNumber = /^\d{1,2}$/.test(before);
  const word = before.split(/[\s("“¿¡]/).pop() ?? '';
  if (/^no$/i.test(word)) return !/^ \d/.test(after);
  return !isListNumber && !ABBREVIATIONS.has(word.toLowerCase()) && !INITIALS.test(word);
}

function endsClause(mark: string, before: string, after: string): boolean {
  const isRange = /\d ?$/.test(before) && /^ ?\$?\d/.test(after);
  switch (mark) {
    case ',':
      return !(/\d$/.test(before) && /^\d/.test(after));
    case '.':
      return isFullStop(before, after);
    case '–':
      return !isRange;
    case '-':
      // A hyphen joins words. Doubled, or with a space after it, it is typed for a dash.
      return !isRange && /^[\s-]/.test(after);
    default:
      return true;
  }
}

/**
 * The wording up to its first comma, semicolon, dash, line break or end of a sentence that is not
 * inside a number or an abbreviation. A question or exclamation keeps its mark.
 */
export function firstClause(wording: string): string {
  const text = wording.trim();
  for (const { 0: mark, index } of text.matchAll(MARKS)) {
    const before = text.slice(0, index);
    if (ONLY_MARKS.test(before) || !endsClause(mark, before, text.slice(index + 1))) continue;
    return '!?！？'.includes(mark) ? before + mark : before.trimEnd();
  }
  return text;
}
