import { addMonths, monthOf } from '@wagelight/core/time/calendar';
import { formatMonth } from '@wagelight/core/time/format';
import { ledgerOf, type LedgerSource } from '@wagelight/core/trial/ledger';
import { readTrial, type Trial } from '@wagelight/record/trial/readTrial';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useToday } from '../../../store/liveClock';
import { useLive } from '../../../store/useLive';
import { Card, RowCard } from '../../../ui/Card';
import { LinkRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Page } from '../../../ui/Page';
import { Placeholder } from '../../../ui/Placeholder';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { RuleLinks } from '../../month/RuleLinks';
import { CountCard } from './CountCard';
import { EntryList } from './EntryList';
import { HoursMeter } from './HoursMeter';
import { NineNoticeWithOffer } from './NineNotice';
import { AmountQuestions, KindQuestions } from './Questions';

const RULES_DURING = [
  'trial-work-period',
  'more-than-not-at-least',
  'eighty-hours',
  'self-employed-net',
  'earned-or-paid',
];
const RULES_AFTER = ['sga', 'extended-eligibility', 'grace-period', 'after-36-months'];

const METHOD = [
  'A month may count if you earn more than that year’s trial work amount, or work more than 80 hours for yourself.',
  'Earnings are your paychecks, spread over the days of their pay periods, plus your timesheet for days that no paycheck covers. A bonus covers its days too, so log the regular paycheck as well.',
  'Self-employed earnings count after business costs. Wagelight does not know your costs, so its figure may be too high.',
  'Wagelight adds wages and self-employed earnings together, and leaves paid time off in. Social Security may not.',
];

function LedgerView({ trial, source }: { trial: Trial; source: LedgerSource }): ReactElement {
  const { firstMonth, thisMonth, open } = source;
  const navigation = useAppNavigation();
  const ledger = useLive(now => ledgerOf(source, now));
  const { entries, ninth } = ledger;

  const addMonth = (): void => {
    const month = addMonths(entries[0]?.month ?? thisMonth, -1);
    navigation.navigate('TrialRuling', {
      ruling: { month, counts: true, note: '' },
      isAdding: true,
    });
  };

  return (
    <>
      <CountCard ledger={ledger} />
      {ninth !== null && <NineNoticeWithOffer ninth={ninth} history={trial.history} />}
      <KindQuestions clients={trial.clients} />
      <AmountQuestions
        months={entries.flatMap(({ estimate, ruling }) => (ruling ? [] : (estimate ?? [])))}
      />
      {ninth !== null && <RuleLinks title="What follows the trial" ids={RULES_AFTER} />}
      {open && thisMonth >= firstMonth && <HoursMeter work={open.work} month={thisMonth} />}
      <RowCard>
        <LinkRow
          icon={CalendarDays}
          title="First month"
          hint={`Counting from ${formatMonth(firstMonth)}`}
          onPress={() => navigation.navigate('FirstTrialMonth', { firstMonth, isCounting: true })}
        />
        <LinkRow
          icon={CalendarPlus}
          title="Add a month"
          hint="From before you used Wagelight"
          onPress={addMonth}
        />
      </RowCard>
      <EntryList ledger={ledger} thisMonth={thisMonth} />
      <Text variant="small" ink="muted">
        {ninth === null
          ? 'A month is listed here once it has work or pay.'
          : `The estimates end with ${formatMonth(ninth)}. Later months do not start a new count.`}
      </Text>
      <Section title="How this is estimated">
        <Card>
          {METHOD.map(sentence => (
            <Text key={sentence} variant="small">
              {sentence}
            </Text>
          ))}
        </Card>
      </Section>
      <RuleLinks title="The rules behind it" ids={RULES_DURING} />
    </>
  );
}

export function TrialMonthsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="Trial months" showsMoney>
      <Loaded query={useRecordQuery(readTrial, monthOf(useToday()))}>
        {trial =>
          trial.ledger ? (
            <LedgerView trial={trial} source={trial.ledger} />
          ) : (
            <Placeholder
              icon={ListChecks}
              title="Keep count of your nine"
              message="Social Security Disability Insurance (SSDI) gives you nine months to try working. Wagelight can list the months that may count. Supplemental Security Income (SSI) has no trial months."
              action={{
                label: 'Choose a first month',
                onPress: () =>
                  navigation.navigate('FirstTrialMonth', {
                    firstMonth: trial.firstRecorded,
                    isCounting: false,
                  }),
              }}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
