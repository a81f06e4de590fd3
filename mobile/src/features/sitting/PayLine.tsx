import type { SittingTotals } from '@wagelight/core/editing/totals';
import { formatCents } from '@wagelight/core/money/format';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text, type Ink } from '../../ui/Text';

function Figure({ label, value, ink }: { label: string; value: string; ink?: Ink }): ReactElement {
  return (
    <Column grow>
      <Text variant="label" ink="muted">
        {label}
      </Text>
      <Text variant="headline" ink={ink} figures>
        {value}
      </Text>
    </Column>
  );
}

/** A sitting's length and pay, spoken as one line. */
export function PayLine({ seconds, breakSeconds, cents }: SittingTotals): ReactElement {
  const breaks = breakSeconds > 0 ? `, breaks ${speakDuration(breakSeconds)}` : '';
  return (
    <Row
      wrap
      gap="md"
      accessible
      role="group"
      aria-label={`Worked ${speakDuration(seconds)}${breaks}, pay ${formatCents(cents)}`}
    >
      <Figure label="Worked" value={formatDuration(seconds)} />
      {breakSeconds > 0 && <Figure label="Breaks" value={formatDuration(breakSeconds)} />}
      <Figure label="Pay" value={formatCents(cents)} ink="primary" />
    </Row>
  );
}
