import { formatAmount, formatCents } from '@wagelight/core/money/format';
import { monthOf } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import { verdictOf } from '@wagelight/core/trial/ledger';
import { trialMonth, type TrialMonth } from '@wagelight/core/trial/month';
import { explainMonth, verdictWords } from '@wagelight/core/trial/words';
import { readMonthToRule, type MonthToRule } from '@wagelight/record/trial/readTrial';
import { removeRuling, setRuling } from '@wagelight/record/trial/writeTrial';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { useRun } from '../../../data/useRun';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useToday } from '../../../store/liveClock';
import { showToast } from '../../../store/toasts';
import { useLive } from '../../../store/useLive';
import { Card, RowCard } from '../../../ui/Card';
import { FactLine } from '../../../ui/FactLine';
import { LinkRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Page } from '../../../ui/Page';
import { Text } from '../../../ui/Text';
import { useOpenMonth } from '../../month/monthOnView';
import { HoursMeter } from './HoursMeter';
import { AmountQuestions } from './Questions';

function Earnings({ estimate }: { estimate: TrialMonth }): ReactElement {
  const { byPeriod, fromClock, earnings, paid, worked, figure } = estimate;
  return (
    <Card label="Earnings · estimate">
      <FactLine
        label="From paychecks"
        value={formatCents(byPeriod)}
        hint="This month’s share of each pay period"
      />
      <FactLine
        label="From your timesheet"
        value={formatCents(fromClock)}
        hint="Days that no paycheck covers"
      />
      <FactLine
        label="Earned"
        value={formatCents(earnings)}
        weight="bold"
        hint={
          estimate.selfEmployedSeconds > 0
            ? 'Self-employed earnings count after business costs, which are not taken off here.'
            : ''
        }
      />
      <FactLine label={`Trial work amount, ${figure.year}`} value={formatAmount(figure.amount)} />
      {worked > 0 && worked !== earnings && (
        <FactLine
          label="By day worked"
          value={formatCents(worked)}
          hint="Your timesheet alone, as Month shows it. Not in the count."
        />
      )}
      {paid > 0 && (
        <FactLine
          label="By pay date"
          value={formatCents(paid)}
          hint="Not in the count. Social Security may go by pay date unless your pay stubs show when you earned it."
        />
      )}
    </Card>
  );
}

function MonthDetails({ month, source, ruling }: MonthToRule): ReactElement {
  const navigation = useAppNavigation();
  const openMonth = useOpenMonth();
  const run = useRun();
  const hasBegun = month <= monthOf(useToday());
  const estimate = useLive(now => trialMonth(source, month, now));
  const verdict = verdictOf(estimate);
  const offered = ruling ?? { month, counts: verdict !== 'may-count', note: '' };

  const overrule = (): void => navigation.navigate('TrialRuling', { ruling: offered });
  const withdraw = async (): Promise<void> => {
    await run(removeRuling, month);
    const action = { label: 'Undo', onPress: () => run(setRuling, offered) };
    showToast({ tone: 'success', message: 'Your answer is removed.', action });
  };

  return (
    <>
      {ruling && (
        <Notice
          tone="primary"
          icon={Pencil}
          title={verdictWords({ verdict, ruling })}
          message={ruling.note || 'Your answer takes the place of the estimate below.'}
          actions={[
            { label: 'Change', spoken: 'Change my answer', onPress: overrule },
            { label: 'Remove', spoken: 'Remove my answer', onPress: withdraw },
          ]}
        />
      )}
      <Card label="Wagelight’s estimate">
        <Text variant="headline" ink={verdict === 'may-count' ? 'warning' : 'neutral'}>
          {verdictWords({ verdict, ruling: null })}
        </Text>
        <Text>{explainMonth(estimate)}</Text>
      </Card>
      <RowCard>
        {!ruling && hasBegun && (
          <LinkRow
            icon={Pencil}
            title="Overrule this month"
            hint="To match a letter from Social Security"
            onPress={overrule}
          />
        )}
        <LinkRow
          icon={CalendarDays}
          title="Open the month"
          hint="Its totals and paychecks"
          onPress={() => openMonth(month)}
        />
        {estimate.figure.source === null && (
          <LinkRow
            icon={Gauge}
            title={`Correct the ${estimate.figure.year} amount`}
            hint="You entered it yourself"
            onPress={() =>
              navigation.navigate('PresetAmount', {
                preset: 'trial-work',
                year: estimate.figure.year,
              })
            }
          />
        )}
      </RowCard>
      {(estimate.earnings > 0 || estimate.paid > 0) && (
        <>
          <AmountQuestions months={[estimate]} />
          <Earnings estimate={estimate} />
        </>
      )}
      {estimate.selfEmployedSeconds > 0 && <HoursMeter work={source.work} month={month} />}
    </>
  );
}

export function TrialMonthScreen({ route }: ScreenProps<'TrialMonth'>): ReactElement {
  const { month } = route.params;
  return (
    <Page title={formatMonth(month)} showsMoney>
      <Loaded query={useRecordQuery(readMonthToRule, month)}>
        {data => <MonthDetails {...data} />}
      </Loaded>
    </Page>
  );
}
