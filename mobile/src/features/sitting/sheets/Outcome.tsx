import { wholeMinute } from '@wagelight/core/editing/stamps';
import { isOverlong, LONG_HOURS } from '@wagelight/core/editing/stillWorking';
import { Refusal } from '@wagelight/core/refusal';
import { formatWeekdayAndDay } from '@wagelight/core/time/format';
import { dayOf } from '@wagelight/core/time/zone';
import type { Proposal } from '@wagelight/record/editing/draft';
import { readOutcome } from '@wagelight/record/editing/readOutcome';
import { useState, type ReactNode } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { useLiveClock } from '../../../store/liveClock';
import { useLiveWords } from '../../../store/useLive';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { PayLine } from '../PayLine';
import { spanWords } from '../spanWords';
import type { TimesForm } from './useTimesForm';

function Preview({ proposal }: { proposal: Proposal }): ReactNode {
  const [opened] = useState(useLiveClock.getState);
  // Moving on by the minute keeps a tick from running SQL.
  const at = useLiveWords(live => ({ ...live, now: Math.max(opened.now, wholeMinute(live.now)) }));
  const outcome = useRecordQuery(readOutcome, proposal, at).data;
  if (!outcome) return null;
  if ('problem' in outcome) return <Notice message={outcome.problem} />;

  const { sitting, totals } = outcome;
  const day = dayOf(sitting.start, sitting.zone);
  return (
    <Card>
      <Text variant="small" ink="muted">
        Sitting: {formatWeekdayAndDay(day)}, {spanWords(sitting, sitting.zone, day, at)}
      </Text>
      <PayLine {...totals} />
      {isOverlong(sitting, at.now) && (
        <Text variant="small" ink="warning" weight="bold">
          That is over {LONG_HOURS} hours. Check the dates and times.
        </Text>
      )}
    </Card>
  );
}

/** The sitting as it would be saved. After a refused Save, the form itself says why. */
export function Outcome({ form, proposal }: TimesForm): ReactNode {
  if (Object.keys(form.formState.errors).length > 0) return null;
  return proposal instanceof Refusal ? (
    <Notice message={proposal.message} />
  ) : (
    <Preview proposal={proposal} />
  );
}
