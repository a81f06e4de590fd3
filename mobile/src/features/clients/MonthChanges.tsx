import { formatCents } from '@wagelight/core/money/format';
import type { Day } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import type { Client } from '@wagelight/core/work/client';
import { readMonthChanges } from '@wagelight/record/work/rates';
import { useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useLiveClock } from '../../store/liveClock';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Strong, Text } from '../../ui/Text';

/** Shows, before saving, what proposed rates or pay rules would do to each month from `from` on. */
export function MonthChanges({ proposed, from }: { proposed: Client; from: Day }): ReactElement {
  const [openedAt] = useState(useLiveClock.getState().now);
  return (
    <Loaded query={useRecordQuery(readMonthChanges, proposed, from, openedAt)}>
      {changes => (
        <Card label="What would change" aria-live="polite">
          {changes.length === 0 && <Text ink="muted">Nothing that you have recorded so far.</Text>}
          {changes.map(({ month, before, after }) => (
            <Row key={month} wrap accessible>
              <Text grow>{formatMonth(month)}</Text>
              <Text ink="muted">
                {formatCents(before)} to <Strong>{formatCents(after)}</Strong>
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </Loaded>
  );
}
