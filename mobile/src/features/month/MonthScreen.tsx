import { formatShortAmount } from '@wagelight/core/money/format';
import type { MonthSource } from '@wagelight/core/month/figures';
import { totalOf } from '@wagelight/core/month/outgoings';
import type { MonthPay } from '@wagelight/core/paychecks/monthPay';
import { count } from '@wagelight/core/text';
import { monthOf, yearOf, type Month } from '@wagelight/core/time/calendar';
import { readMonthPay } from '@wagelight/record/paychecks/readMonthPay';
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
import { ExtraPaychecks } from '../paychecks/ExtraPaychecks';
import { MonthPaychecks } from '../paychecks/MonthPaychecks';
import { PayWarning } from '../paychecks/PayWarning';
import { ChangeNotice } from '../paychecks/reports/ChangeNotice';
import { ThreeWaysCard } from '../paychecks/ThreeWaysCard';
import { MonthYearLinks } from '../year/MonthYearLinks';
import { NineNotice } from '../year/trial/NineNotice';
import { useTrialGlance } from '../year/trial/useTrialGlance';
import { MissingFigure } from './MissingFigure';
import { showMonth, useMonthOnView, useMonthOpenings } from './monthOnView';
import { MonthTotals } from './MonthTotals';
import { OUTGOING_KINDS } from './outgoingKinds';

function MonthNotices({ pay, ninth }: { pay: MonthPay; ninth: Month | null }): ReactElement {
  const { month, threshold } = pay;
  const navigation = useAppNavigation();
  return (
    <>
      {ninth !== null && (
        <NineNotice
          ninth={ninth}
          actions={[{ label: 'What follows', onPress: () => navigation.navigate('TrialMonths') }]}
        />
      )}
      {threshold && <MissingFigure threshold={threshold} year={yearOf(month)} />}
      {threshold && <PayWarning watch={{ ...pay, threshold }} />}
      <ChangeNotice pay={pay} />
      <ExtraPaychecks extras={pay.extraPaychecks} />
    </>
  );
}

function MonthSettings({ month, source }: { month: Month; source: MonthSource }): ReactElement {
  const { threshold, outgoings } = source;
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
  const today = useToday();
  const thisMonth = monthOf(today);
  const query = useRecordQuery(readMonthPay, month, today);
  const trial = useTrialGlance(month);
  return (
    <TabPage
      key={useMonthOpenings()}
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
        {pay => (
          <>
            <MonthNotices pay={pay} ninth={trial.glance?.newNinth ?? null} />
            <MonthTotals source={pay}>
              {/* Links take the month picked, since `pay` is the one before until it is read. */}
              <MonthSettings month={month} source={pay} />
              <MonthPaychecks month={month} pay={pay} />
              <MonthYearLinks source={pay} {...trial} />
              <ThreeWaysCard pay={pay} />
            </MonthTotals>
          </>
        )}
      </Loaded>
    </TabPage>
  );
}
