import type { Fasting } from '@wagelight/record/fasting/readFasting';
import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { RowCard } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { LinkRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { AddEntryButton } from './AddEntryButton';
import { EntryRow } from './EntryRow';

export function JournalCard({
  entries,
  hasDraft,
}: Pick<Fasting, 'entries' | 'hasDraft'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <Row wrap style={styles.header}>
        <Text variant="label" ink="muted" role="heading" grow>
          Journal
        </Text>
        <AddEntryButton hasDraft={hasDraft} fill="none" />
      </Row>
      {entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} lines={3} />
      ))}
      {entries.length > 0 ? (
        <LinkRow title="All entries" onPress={() => navigation.navigate('Journal')} />
      ) : (
        <Text ink="muted" style={styles.empty}>
          No entries yet. Write how you feel, with or without a fast.
        </Text>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.xxs },
  empty: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
