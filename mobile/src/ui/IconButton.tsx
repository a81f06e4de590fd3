import { RADIUS } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { SpringTappable, type PressHandler } from './Tappable';
import type { Ink } from './Text';
import { themedStyles } from './theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: PressHandler;
  ink?: Ink;
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  ink,
  outlined,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringTappable
      aria-label={label}
      haptic="light"
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, outlined && styles.outlined, disabled && styles.disabled]}
    >
      <Icon icon={icon} ink={ink} />
    </SpringTappable>
  );
}

const useStyles = themedStyles(colors => ({
  button: { alignItems: 'center', borderRadius: RADIUS.md },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.4 },
}));
