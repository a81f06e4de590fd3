import type { Tone } from '@wagelight/theme/colors';
import { ICON } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInk, type Ink } from './Text';
import { useColors } from './theme';

type IconSize = 'small' | 'medium' | 'large';

interface IconProps {
  icon: LucideIcon;
  size?: IconSize;
  ink?: Ink;
  /** In place of `ink`, on a solid ground. */
  color?: string;
}

export function Icon({
  icon: Glyph,
  size = 'medium',
  ink = 'neutral',
  color,
}: IconProps): ReactElement {
  const inkColor = useInk(ink);
  return (
    <View aria-hidden>
      <Glyph size={ICON[size]} strokeWidth={ICON.stroke} color={color ?? inkColor} />
    </View>
  );
}

/** An icon on a tinted square. */
export function IconTile({
  icon,
  size = 'medium',
  tone = 'primary',
}: {
  icon: LucideIcon;
  size?: IconSize;
  tone?: Tone;
}): ReactElement {
  const side = Math.round(ICON[size] * 1.9);
  return (
    <View
      style={[
        styles.tile,
        {
          width: side,
          height: side,
          borderRadius: side * 0.3,
          backgroundColor: useColors()[tone].tint,
        },
      ]}
    >
      <Icon icon={icon} size={size} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
