import type { ClientExtraPaycheck } from '@wagelight/core/paychecks/monthPay';
import { formatDay, monthName } from '@wagelight/core/time/format';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function ExtraPaychecks({ extras }: { extras: readonly ClientExtraPaycheck[] }): ReactNode {
  return extras.map(({ clientId, clientName, month, usual, payDates }) => (
    <Notice
      key={`${clientId} ${month}`}
      tone="warning"
      icon={CalendarPlus}
      title={`${monthName(month)} may have an extra paycheck`}
      message={`${clientName} has ${payDates.length} pay dates, not the usual ${usual}: ${payDates.map(formatDay).join(', ')}.`}
    />
  ));
}
