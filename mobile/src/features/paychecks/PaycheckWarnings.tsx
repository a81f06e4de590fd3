import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { monthThreeWays, type MonthPay } from '@wagelight/core/paychecks/monthPay';
import { WAY_NAMES, WAYS } from '@wagelight/core/paychecks/threeWays';
import type { Month } from '@wagelight/core/time/calendar';
import type { Instant } from '@wagelight/core/time/instant';
import { readMonthPay } from '@wagelight/record/paychecks/readMonthPay';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useToday } from '../../store/liveClock';
import { useLive } from '../../store/useLive';
import { NotLoaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { ExtraPaychecks } from './ExtraPaychecks';

function sidesWords(pay: MonthPay, now: Instant): { title: string; message: string } | null {
  const ways = pay.threshold && monthThreeWays(pay, now);
  if (!pay.threshold || !ways?.over.length) return null;
  const { totals, over } = ways;
  const named = WAYS.map(way => ({ way, name: WAY_NAMES[way].toLowerCase() }));
  const above = named.filter(({ way }) => over.includes(way));
  const rest = named.filter(({ way }) => !over.includes(way));
  return {
    title: `Over ${formatShortAmount(pay.threshold.amount)} ${above.map(({ name }) => name).join(' and ')}`,
    message: `The month comes to ${above.map(({ way, name }) => `${formatCents(totals[way])} ${name}`).join(' and ')}. It is not over ${rest.map(({ name }) => name).join(' or ')}.`,
  };
}

export function PaycheckWarnings({ month }: { month: Month }): ReactNode {
  const query = useRecordQuery(readMonthPay, month, useToday());
  const sides = useLive(now => query.data && sidesWords(query.data, now));
  // Silence would read as "nothing to warn of".
  if (query.isError) return <NotLoaded query={query} />;
  return (
    <>
      {sides && <Notice tone="warning" {...sides} />}
      <ExtraPaychecks extras={query.data?.extraPaychecks ?? []} />
    </>
  );
}
