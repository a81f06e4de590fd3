import type { Tone } from '@wagelight/theme/colors';
import { RADIUS, SPACE, TARGET } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { SpringTappable, type PressHandler } from './Tappable';
import { Text } from './Text';
import { useFooterScale } from './textScale';
import { useColors } from './theme';

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  /** What VoiceOver says, when the label alone is not enough. It should begin with the label. */
  spoken?: string;
  icon?: LucideIcon;
  fill?: 'solid' | 'tinted' | 'outline' | 'none';
  tone?: Tone;
  /** The one main action of a tab. */
  large?: boolean;
  /** Shares a wrapping `Row` with its neighbors. */
  grow?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  spoken,
  icon,
  fill = 'solid',
  tone,
  large,
  grow,
  disabled,
}: ButtonProps): ReactElement {
  const footerScale = useFooterScale(label);
  const colors = useColors();
  const { solid, onSolid, tint, text } =
    colors[tone ?? (fill === 'outline' ? 'neutral' : 'primary')];
  const color = fill === 'solid' ? onSolid : text;
  const ground = {
    solid: { backgroundColor: solid },
    tinted: { backgroundColor: tint },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    none: styles.bare,
  }[fill];

  return (
    <SpringTappable
      aria-label={spoken ?? label}
      haptic="light"
      onPress={onPress}
      disabled={disabled}
      outerStyle={[styles.outer, grow && styles.grow]}
      style={[
        styles.button,
        ground,
        grow && styles.snug,
        large && styles.large,
        disabled && styles.disabled,
      ]}
      {...footerScale.control}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Text
        variant={large ? 'headline' : 'body'}
        weight="bold"
        centered
        style={{ color }}
        {...footerScale.text}
      >
        {label}
      </Text>
    </SpringTappable>
  );
}

const styles = StyleSheet.create({
  outer: { maxWidth: '100%' },
  grow: { flexGrow: 1, minWidth: '46%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  snug: { paddingHorizontal: SPACE.sm },
  bare: { minHeight: TARGET, paddingHorizontal: SPACE.sm },
  large: { minHeight: 60, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
