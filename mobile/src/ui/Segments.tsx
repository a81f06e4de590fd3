import { RADIUS, SHADOW, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  /** In place of an abbreviated label. */
  spoken?: string;
}

interface SegmentsProps<Value> {
  /** Spoken, not drawn. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="small" weight="bold" ink={chosen ? 'primary' : 'muted'} centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control - SPACE.xxs,
    borderWidth: 1,
    borderColor: colors.track,
  },
  chosen: {
    backgroundColor: colors.surface,
    borderColor: colors.softPrimary,
    boxShadow: SHADOW.card,
  },
}));
