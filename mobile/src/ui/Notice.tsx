import type { Tone } from '@wagelight/theme/colors';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useContext, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { ScrollingContext } from './Scroller';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { useColors } from './theme';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  actions?: Pick<ButtonProps, 'label' | 'onPress' | 'spoken'>[];
}

/** A tinted message that stays in the page. An error is spoken, and scrolled into view. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  actions = [],
}: NoticeProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const scrolling = useContext(ScrollingContext);
  const notice = useRef<View>(null);
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  const isAlarming = isError || tone === 'warning';
  return (
    <View
      ref={notice}
      {...(isError && { role: 'alert', onLayout: () => scrolling?.reveal(notice.current) })}
      style={[
        styles.notice,
        isTextLarge && styles.stacked,
        { backgroundColor: useColors()[tone].tint },
      ]}
    >
      <Icon icon={icon ?? (isAlarming ? CircleAlert : Info)} ink={tone} />
      <Column grow gap="xxs">
        {title !== undefined && (
          <Text weight="bold" ink={tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                fill="none"
                tone={tone === 'neutral' ? 'primary' : tone}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    alignItems: 'flex-start',
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: SPACE.xs },
  actions: { marginLeft: -SPACE.sm, marginBottom: -SPACE.sm, rowGap: 0 },
});
