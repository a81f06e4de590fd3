import { COLORS } from './layout';
import { markup, type Markup } from './markup';

const { ink, quiet, accent, rule } = COLORS;

// The printer supplies the page size and margins, and does not wait for fonts to load.
const STYLE = markup`
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.35 "Helvetica Neue", Helvetica, Arial, sans-serif; color: #${ink};
  overflow-wrap: break-word; }
.whole { break-inside: avoid; page-break-inside: avoid; }
.row, .masthead { display: flex; align-items: baseline; }

.masthead { justify-content: space-between; padding-bottom: 7pt; border-bottom: 1.5pt solid #${accent}; }
h1 { font: 24pt/1.15 Georgia, "Times New Roman", serif; }
.masthead p { font-size: 12pt; }
dl { display: flex; padding: 9pt 0; border-bottom: 0.5pt solid #${rule}; }
dl div { flex: 1; min-width: 0; max-width: 33.4%; padding-right: 10pt; }
dt, .heading .cell, .signature, .remarks, footer { font-size: 8pt; color: #${quiet}; }
dd { font-size: 10.5pt; }
.totals dd { font-size: 13pt; font-weight: bold; }
.notice { padding-top: 12pt; }

.heading { padding: 13pt 0 3pt; border-bottom: 0.75pt solid #${ink}; }
h2 { font-size: 10.5pt; color: #${accent}; }
.label { flex: 1; min-width: 0; }
.cell { flex: none; text-align: right; white-space: nowrap; }
.details { font-size: 8.5pt; font-weight: normal; color: #${quiet}; }
.group { padding: 4pt 0 2pt; font-size: 9pt; font-weight: bold; }
.item { padding: 2pt 0 2pt 12pt; }
.item bdi { margin-right: 5pt; }
.item .details, .details span { display: inline-block; }
.note { margin-left: 24pt; }
.note.last { padding-bottom: 4pt; }
.note div { padding-left: 7pt; border-left: 1.5pt solid #${rule}; }
.note p { width: fit-content; max-width: 100%; min-height: 1.35em; white-space: pre-wrap; }
.note p[dir] { font-size: 9pt; }
.subtotal, .total { margin-top: 2pt; padding-top: 3pt; font-weight: bold; border-top: 0.5pt solid #${rule}; }
.total { padding-bottom: 3pt; border-top-color: #${ink}; border-bottom: 2.25pt double #${ink}; }

.caption { padding-top: 20pt; font: 13pt/1.2 Georgia, "Times New Roman", serif; color: #${ink}; }
.sides { display: flex; font-size: 9pt; }
.sides > div { flex: 1 1 50%; }
.sides > div + div { margin-left: 18pt; }
.sides .heading { padding-top: 7pt; align-items: flex-end; }
.sides section + section { padding-top: 6pt; }
.sides h2 { font-size: 9pt; }
.sides .item { padding: 1.5pt 0; }
.sides .details { display: block; }
.sides .note { margin: 4pt 0 0; }

.remarks { padding-top: 10pt; }
.signature { display: flex; padding-top: 32pt; }
.signature p { flex: 1; padding-top: 2pt; border-top: 0.5pt solid #${ink}; }
.signature p + p { flex: 0 0 28%; margin-left: 24pt; }
footer { padding-top: 14pt; }
`;

/** A whole page for the PDF printer. It can run no script and load nothing. */
export function htmlPage(title: string, body: Markup): string {
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
${body}
</body>
</html>
`.toString();
}
