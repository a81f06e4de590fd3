import { DETAIL_SEPARATOR, type PaperTable, type Row } from '@wagelight/documents/paper/paper';
import type { ReactElement } from 'react';
import { FactLine } from '../../../ui/FactLine';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

/** Where a table has one of these, it stands at the right and the other columns go beneath. */
const LEADING_COLUMNS = ['Amount', 'Gross'];

function RowLines({ row, headings }: { row: Row; headings: string[] }): ReactElement {
  const { kind, label, details } = row;
  const cells = row.cells.map((value, column) => ({ label: headings[column] ?? '', value }));
  if (cells.length === 0)
    return (
      <Text variant="small" ink="muted">
        {label}
      </Text>
    );

  const leading = cells.find(cell => LEADING_COLUMNS.includes(cell.label));
  const others = cells.filter(cell => cell !== leading && cell.value !== '');
  if (leading) {
    const hints = [...details, ...others.map(cell => `${cell.label}\u00a0${cell.value}`)];
    return (
      <FactLine
        label={label}
        value={leading.value}
        hint={hints.join(DETAIL_SEPARATOR)}
        weight={kind === 'item' ? undefined : 'bold'}
      />
    );
  }
  return (
    <Column gap="xxs">
      <Text weight="bold">{label}</Text>
      {others.map((cell, index) => (
        <FactLine
          key={index}
          variant="small"
          weight={kind === 'item' ? undefined : 'bold'}
          {...cell}
        />
      ))}
    </Column>
  );
}

/** A table as lines, since a phone is too narrow for a page's columns. */
export function TableLines({ title, headings, rows }: PaperTable): ReactElement {
  return (
    <>
      <Text variant="label" ink="primary" role="heading">
        {title}
      </Text>
      {rows.map((row, index) => (
        <RowLines key={index} row={row} headings={headings} />
      ))}
    </>
  );
}
