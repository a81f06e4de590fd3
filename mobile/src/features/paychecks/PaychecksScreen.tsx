import { formatCents } from '@wagelight/core/money/format';
import { againstClock } from '@wagelight/core/paychecks/againstClock';
import { formatMonth } from '@wagelight/core/time/format';
import { readPaycheckList, type PaycheckList } from '@wagelight/record/paychecks/readPaycheckList';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useMemo, useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { CardList } from '../../ui/CardList';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Placeholder } from '../../ui/Placeholder';
import { Section } from '../../ui/Section';
import { ExtraPaychecks } from './ExtraPaychecks';
import { PaycheckRow } from './PaycheckRow';
import { useEachMinute } from './useEachMinute';

const MONTHS_AT_A_TIME = 6;

const EMPTY = (
  <Placeholder
    icon={Receipt}
    title="No paychecks yet"
    message="Log each one from its pay stub. You will see how it compares with your timesheet, and it goes into your wage report."
  />
);

function Months({ list, onEarlier }: { list: PaycheckList; onEarlier: () => void }): ReactElement {
  const { clock, extraPaychecks } = list;
  const { now } = useEachMinute();
  const compare = useMemo(() => againstClock(clock, now), [clock, now]);
  const names = new Map(clock.work.clients.map(({ id, name }) => [id, name]));
  return (
    <CardList
      data={list.months}
      keyExtractor={({ month }) => month}
      initialNumToRender={2}
      renderItem={({ item: { month, gross, net, paychecks } }) => (
        <Section
          title={`Paid in ${formatMonth(month)}`}
          note={`In all: ${formatCents(gross)} gross, ${formatCents(net)} net`}
        >
          <RowCard>
            {paychecks.map(paycheck => (
              <PaycheckRow
                key={paycheck.id}
                paycheck={paycheck}
                clientName={names.get(paycheck.clientId) ?? ''}
                clock={compare(paycheck)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      ListHeaderComponent={
        extraPaychecks.length > 0 ? (
          <Column gap="md">
            <ExtraPaychecks extras={extraPaychecks} />
          </Column>
        ) : null
      }
      ListEmptyComponent={EMPTY}
      ListFooterComponent={
        list.hasEarlier ? (
          <Button label="Show earlier paychecks" fill="outline" onPress={onEarlier} />
        ) : null
      }
    />
  );
}

export function PaychecksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [monthCount, setMonthCount] = useState(MONTHS_AT_A_TIME);
  const query = useRecordQuery(readPaycheckList, monthCount, useToday());
  return (
    <Page
      title="Paychecks"
      isList={query.isSuccess}
      showsMoney
      footer={
        <Button
          label="Log a paycheck"
          icon={Plus}
          onPress={() => navigation.navigate('Paycheck', {})}
        />
      }
    >
      <Loaded query={query}>
        {list => (
          <Months list={list} onEarlier={() => setMonthCount(monthCount + MONTHS_AT_A_TIME)} />
        )}
      </Loaded>
    </Page>
  );
}
