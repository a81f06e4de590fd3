import type { Tone } from '@wagelight/theme/colors';
import { SPACE, TARGET } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './layout';
import type { SegmentsProps } from './Segments';
import { SpringTappable, type PressHandler } from './Tappable';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** Given for one of several options. Left out, the chip is a button. */
  chosen?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Chip({ label, onPress, chosen, icon, tone = 'primary' }: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { solid, onSolid } = colors[tone];
  const color = chosen ? onSolid : colors.text;
  return (
    <SpringTappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      outerStyle={styles.outer}
      style={[styles.chip, chosen && { backgroundColor: solid, borderColor: solid }]}
    >
      {icon && <Icon icon={icon} size="small" color={color} />}
      <Text variant="small" weight="bold" style={{ color }}>
        {label}
      </Text>
    </SpringTappable>
  );
}

export type ChipsProps<Value> = SegmentsProps<Value> & Pick<ChipProps, 'tone'>;

/** One of several options, where there may be too many or too long for `Segments`. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  tone,
}: ChipsProps<Value>): ReactElement {
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          tone={tone}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  outer: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
