import { htmlPage } from './htmlPage';
import { groupSection, whole } from './htmlTables';
import { columnWidths } from './layout';
import { markup, type Markup } from './markup';
import { fullTitle, tableGroups, type Fact, type Paper } from './paper';

function factList(kind: 'facts' | 'totals', facts: readonly Fact[]): Markup {
  return markup`<dl class="${kind}">${facts.map(
    ({ label, value }) => markup`<div><dt>${label}</dt> <dd><bdi>${value}</bdi></dd></div>\n`,
  )}</dl>`;
}

function closing({ remarks, signatures, footer }: Paper): Markup[] {
  return [
    markup`<p class="remarks">${remarks.join(' ')}</p>\n`,
    ...signatures.map(
      ([signer, date]) => markup`<div class="signature"><p>${signer}</p> <p>${date}</p></div>\n`,
    ),
    markup`<footer>${footer ?? ''}</footer>`,
  ];
}

export function toHtml(paper: Paper): string {
  const widthsOf = columnWidths(paper);
  const sections = tableGroups(paper).map((group, index, { length }) =>
    groupSection(group, widthsOf, index === length - 1 ? closing(paper) : []),
  );
  return htmlPage(
    fullTitle(paper),
    markup`<header class="whole">
<div class="masthead"><h1>${paper.title}</h1> <p>${paper.period}</p></div>
${factList('facts', paper.facts)}
${factList('totals', paper.totals)}
${paper.notices.map(notice => markup`<p class="notice">${notice}</p>`)}
</header>
${sections.length > 0 ? sections : whole(closing(paper))}`,
  );
}
