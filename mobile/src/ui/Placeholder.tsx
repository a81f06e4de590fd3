import type { Tone } from '@wagelight/theme/colors';
import { SPACE } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { Column } from './layout';
import type { PressHandler } from './Tappable';
import { Text } from './Text';

interface PlaceholderProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({
  icon,
  title,
  message,
  tone,
  action,
}: PlaceholderProps): ReactElement {
  return (
    <Column gap="lg" centered style={styles.placeholder}>
      <IconTile icon={icon} size="large" tone={tone} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" role="heading" centered>
          {title}
        </Text>
        <Text ink="muted" centered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

export function Failure({
  onRetry,
  ...words
}: Pick<PlaceholderProps, 'title' | 'message'> & { onRetry: PressHandler }): ReactElement {
  return (
    <Placeholder
      icon={TriangleAlert}
      tone="danger"
      action={{ label: 'Try again', fill: 'tinted', onPress: onRetry }}
      {...words}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  words: { alignSelf: 'stretch' },
});
