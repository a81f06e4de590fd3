import type { JournalEntry } from '@wagelight/core/fasting/journal';
import { entryCaption } from '@wagelight/core/fasting/words';
import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useLiveWords } from '../../../store/useLive';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';

export function EntryRow({ entry, lines }: { entry: JournalEntry; lines: number }): ReactElement {
  const navigation = useAppNavigation();
  const caption = useLiveWords(at => entryCaption(entry, at));
  return (
    <Tappable
      aria-label={`${entry.text}, ${caption}, edit`}
      onPress={() => navigation.navigate('EditEntry', { entry })}
      style={styles.row}
    >
      <Text numberOfLines={lines}>{entry.text}</Text>
      <Text variant="small" ink="muted">
        {caption}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xxs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
