import { sumBy } from '@wagelight/core/collections';
import { speakDuration } from '@wagelight/core/time/format';
import { RADIUS, SPACE, TARGET } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { ShownPart } from './shownParts';

/** A block with less than this share of the strip has no room for its name. */
const NAMED_SHARE = 0.16;

/** The sitting from left to right, each task and break as wide as it is long. */
export function Strip({ parts }: { parts: ShownPart[] }): ReactElement {
  const whole = sumBy(parts, part => part.seconds);
  return (
    <View
      accessible
      role="img"
      aria-label={parts.map(part => `${part.name} ${speakDuration(part.seconds)}`).join(', then ')}
      style={styles.strip}
    >
      {parts.map(({ part, name, seconds, ground, ink }) => (
        <View key={part.start} style={[styles.block, ground, { flexGrow: Math.max(seconds, 1) }]}>
          {seconds >= whole * NAMED_SHARE && (
            <Text
              variant="caption"
              weight="bold"
              centered
              numberOfLines={1}
              style={[styles.name, { color: ink }]}
            >
              {name}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACE.xxs, minHeight: TARGET, overflow: 'hidden' },
  block: { flexBasis: 0, justifyContent: 'center', borderRadius: RADIUS.sm, overflow: 'hidden' },
  name: { paddingHorizontal: SPACE.xxs },
});
