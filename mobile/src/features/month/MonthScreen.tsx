import { formatShortAmount } from '@wagelight/core/money/format';
import type { MonthSource } from '@wagelight/core/month/figures';
import { totalOf } from '@wagelight/core/month/outgoings';
import { count } from '@wagelight/core/text';
import { monthOf, yearOf } from '@wagelight/core/time/calendar';
import { readMonth } from '@wagelight/record/month/readMonth';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { RowCard } from '../../ui/Card';
import { MonthPicker } from '../../ui/form/MonthBox';
import { IconButton } from '../../ui/IconButton';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { TabPage } from '../../ui/TabPage';
import { MonthPaychecks } from '../paychecks/MonthPaychecks';
import { PaycheckWarnings } from '../paychecks/PaycheckWarnings';
import { MonthYearLinks } from '../year/MonthYearLinks';
import { MissingFigure } from './MissingFigure';
import { showMonth, useMonthOnView } from './monthOnView';
import { MonthTotals } from './MonthTotals';
import { OUTGOING_KINDS } from './outgoingKinds';

function MonthSettings({ source }: { source: MonthSource }): ReactElement {
  const { month, threshold, outgoings } = source;
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <LinkRow
        icon={Gauge}
        title="Threshold"
        hint={threshold?.label ?? 'Watch a monthly amount'}
        value={threshold ? formatShortAmount(threshold.amount) : undefined}
        onPress={() => navigation.navigate('Threshold', { month })}
      />
      {(['deduction', 'cost'] as const).map(kind => {
        const { title, icon, format } = OUTGOING_KINDS[kind];
        const { length } = outgoings[kind];
        return (
          <LinkRow
            key={kind}
            icon={icon}
            title={title}
            hint={length > 0 ? count(length, 'item') : 'None yet'}
            value={length > 0 ? format(totalOf(outgoings[kind])) : undefined}
            onPress={() => navigation.navigate('Outgoings', { kind, month })}
          />
        );
      })}
    </RowCard>
  );
}

export function MonthScreen(): ReactElement {
  const month = useMonthOnView();
  const thisMonth = monthOf(useToday());
  const query = useRecordQuery(readMonth, month);
  return (
    <TabPage
      eyebrow="Gross to remaining"
      title="Month"
      showsMoney
      action={
        month !== thisMonth && (
          <IconButton
            icon={CalendarCheck}
            label="Go to this month"
            outlined
            onPress={() => showMonth(thisMonth)}
          />
        )
      }
    >
      <MonthPicker value={month} onChange={showMonth} />
      <Loaded query={query}>
        {source => (
          <>
            {source.threshold && (
              <MissingFigure threshold={source.threshold} year={yearOf(source.month)} />
            )}
            <PaycheckWarnings month={source.month} />
            <MonthTotals source={source}>
              <MonthSettings source={source} />
              <MonthPaychecks month={source.month} />
            </MonthTotals>
            <MonthYearLinks month={source.month} />
          </>
        )}
      </Loaded>
    </TabPage>
  );
}
