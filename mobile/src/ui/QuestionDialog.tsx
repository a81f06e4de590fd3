import { RADIUS, SHADOW, SPACE } from '@wagelight/theme/metrics';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOpenQuestion } from '../store/questions';
import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';

export function QuestionDialog(): ReactNode {
  const styles = useStyles();
  const question = useOpenQuestion();
  const words = useRef<View>(null);
  useEffect(() => {
    if (!words.current) return;
    Keyboard.dismiss();
    AccessibilityInfo.sendAccessibilityEvent(words.current, 'focus');
  }, [question]);
  if (!question) return null;

  const { title, message, choices, cancelLabel = 'Cancel', settle } = question;
  return (
    <SafeAreaView
      role="alertdialog"
      // A view does not pass `aria-modal` on to iOS.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={() => settle(null)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <View ref={words} accessible style={styles.words}>
            <Text variant="headline" role="heading">
              {title}
            </Text>
            <Text>{message}</Text>
          </View>
          <Column gap="sm" style={styles.choices}>
            {choices.map(({ label, destructive }, index) => (
              <Button
                key={label}
                label={label}
                fill={index === 0 ? 'solid' : 'tinted'}
                tone={destructive ? 'danger' : 'primary'}
                onPress={() => settle(index)}
              />
            ))}
            <Button label={cancelLabel} fill="outline" onPress={() => settle(null)} />
          </Column>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    margin: SPACE.lg,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl },
  words: { gap: SPACE.sm },
  choices: { marginTop: SPACE.md },
}));
