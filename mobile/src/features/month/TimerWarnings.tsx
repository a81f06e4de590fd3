import type { Watch } from '@wagelight/core/month/figures';
import { monthOf } from '@wagelight/core/time/calendar';
import { hoursWarning } from '@wagelight/core/trial/words';
import { readPayOutlook } from '@wagelight/record/paychecks/readMonthPay';
import type { ReactElement, ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useToday } from '../../store/liveClock';
import { useLive } from '../../store/useLive';
import { NotLoaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { ExtraPaychecks } from '../paychecks/ExtraPaychecks';
import { PayWarning } from '../paychecks/PayWarning';

/** What the Timer's bar, which shows only pay by day worked, would hide. */
export function TimerWarnings({ watch }: { watch: Watch }): ReactElement {
  const hours = useLive(now => hoursWarning(watch, now));
  return (
    <>
      <PayWarning watch={watch} />
      {hours && <Notice tone="warning" {...hours} />}
    </>
  );
}

export function ComingPaychecks(): ReactNode {
  const today = useToday();
  const outlook = useRecordQuery(readPayOutlook, monthOf(today), today);
  // Silence would read as "nothing to warn of".
  if (outlook.isError) return <NotLoaded query={outlook} />;
  return outlook.isSuccess && <ExtraPaychecks extras={outlook.data.extraPaychecks} />;
}
