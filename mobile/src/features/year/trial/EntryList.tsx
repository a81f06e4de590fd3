import { groupBy } from '@wagelight/core/collections';
import { yearOf, type Month } from '@wagelight/core/time/calendar';
import { formatMonth, monthName } from '@wagelight/core/time/format';
import type { Entry, Ledger } from '@wagelight/core/trial/ledger';
import { explainEntry, verdictWords } from '@wagelight/core/trial/words';
import { SPACE } from '@wagelight/theme/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Badge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';

const EntryRow = memo(function EntryRow({
  entry,
  reason,
}: {
  entry: Entry;
  reason: string;
}): ReactElement {
  const { month, verdict, ruling } = entry;
  const navigation = useAppNavigation();
  const label = verdictWords(entry);
  return (
    <Tappable
      aria-label={`${formatMonth(month)}. ${label}. ${reason}`}
      onPress={() => navigation.navigate('TrialMonth', { month })}
      style={styles.row}
    >
      <Column gap="xxs" style={styles.words}>
        <Row wrap>
          <Text weight="bold" grow>
            {monthName(month)}
          </Text>
          {(verdict !== 'clear' || ruling) && (
            <Badge label={label} tone={verdict === 'may-count' ? 'warning' : 'neutral'} />
          )}
        </Row>
        <Text variant="small" ink="muted">
          {reason}
        </Text>
      </Column>
      <Icon icon={ChevronRight} ink="muted" />
    </Tappable>
  );
});

/** The months by year, latest first. */
export function EntryList({ ledger, thisMonth }: { ledger: Ledger; thisMonth: Month }): ReactNode {
  const years = groupBy([...ledger.entries].reverse(), ({ month }) => yearOf(month));
  return Array.from(years, ([year, entries]) => (
    <Section key={year} title={String(year)}>
      <RowCard>
        {entries.map(entry => (
          <EntryRow
            key={entry.month}
            entry={entry}
            reason={explainEntry(entry, ledger, thisMonth)}
          />
        ))}
      </RowCard>
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1 },
});
