import { RADIUS, SHADOW, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable, type PressHandler } from './Tappable';
import { Text } from './Text';
import { useFooterScale } from './textScale';
import { themedStyles } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  /** In place of an abbreviated label. */
  spoken?: string;
}

export interface SegmentsProps<Value> {
  /** Spoken, not drawn. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

interface SegmentProps {
  option: Option<unknown>;
  group: string;
  chosen: boolean;
  onPress: PressHandler;
}

function Segment({ option, group, chosen, onPress }: SegmentProps): ReactElement {
  const styles = useStyles();
  const footerScale = useFooterScale(option.label);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={option.spoken ?? option.label}
      // iOS does not speak a group's label.
      accessibilityHint={group}
      onPress={onPress}
      style={[styles.segment, chosen && styles.chosen]}
      {...footerScale.control}
    >
      <Text
        variant="small"
        weight="bold"
        ink={chosen ? 'primary' : 'muted'}
        centered
        {...footerScale.text}
      >
        {option.label}
      </Text>
    </Tappable>
  );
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
      {options.map(option => (
        <Segment
          key={option.label}
          option={option}
          group={label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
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
    borderColor: colors.primary.solid,
    boxShadow: SHADOW.card,
  },
}));
