import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import { SPACE } from '@wagelight/theme/metrics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tappable, type PressHandler } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

interface SpanRowProps {
  title: string;
  times: string;
  seconds: number;
  onPress: PressHandler;
  swatch?: ReactNode;
}

/** A stretch of time that opens for editing. Its length is spoken in full. */
export function SpanRow({ title, times, seconds, onPress, swatch }: SpanRowProps): ReactElement {
  return (
    <Tappable aria-label={`${title}, ${times}, ${speakDuration(seconds)}, edit`} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {swatch}
        <Row wrap style={styles.middle}>
          <Column grow style={styles.words}>
            <Text weight="bold">{title}</Text>
            <Text variant="small" ink="muted">
              {times}
            </Text>
          </Column>
          <Text weight="bold" figures>
            {formatDuration(seconds)}
          </Text>
        </Row>
        <Icon icon={ChevronRight} ink="muted" />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  middle: { flex: 1, rowGap: 0 },
  words: { flexBasis: '55%' },
});
