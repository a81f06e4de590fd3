import { RADIUS, SHADOW, SPACE } from '@wagelight/theme/metrics';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../store/toasts';
import { Button } from './Button';
import { IconTile } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';

/** Clears the header, so that Back and the gear stay in reach. */
const BELOW_HEADER = 64;

export function ToastBanner(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast();
  if (!toast) return null;

  const { tone, message, action } = toast;
  return (
    <Row
      role={tone === 'success' ? 'status' : 'alert'}
      wrap
      gap="xxs"
      style={[styles.toast, { top: top + BELOW_HEADER }]}
    >
      <Row gap="md" style={styles.words}>
        <IconTile icon={tone === 'success' ? Check : CircleAlert} size="small" tone={tone} />
        <Text variant="small" weight="medium">
          {message}
        </Text>
      </Row>
      <Row gap="xxs" style={styles.buttons}>
        {action && (
          <Button
            label={action.label}
            fill="none"
            onPress={() => {
              dismissToast(toast);
              return action.onPress();
            }}
          />
        )}
        <IconButton
          icon={X}
          label="Dismiss message"
          ink="muted"
          onPress={() => dismissToast(toast)}
        />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    justifyContent: 'flex-end',
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
    pointerEvents: 'box-none',
  },
  buttons: { maxWidth: '100%' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', pointerEvents: 'none' },
}));
