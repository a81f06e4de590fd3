import type { Level } from '@wagelight/core/measures/measure';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

const STEPS = ['Full words', 'First part', 'One word', 'Nothing'] as const;

export function LevelRail({ level }: { level: Level }): ReactElement {
  const styles = useStyles();
  const lineTo = (step: number): ReactElement => (
    <View
      style={[
        styles.line,
        step > 0 && step < STEPS.length && (step <= level ? styles.reached : styles.ahead),
      ]}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${level + 1} of ${STEPS.length}: ${STEPS[level]}`}
      style={styles.steps}
    >
      {STEPS.map((name, step) => (
        <Column key={name} gap="xs" style={styles.step}>
          <Row gap="xxs">
            {lineTo(step)}
            <View style={[styles.circle, step <= level ? styles.reached : styles.ahead]}>
              <Text
                variant="small"
                weight="bold"
                figures
                maxFontSizeMultiplier={1.3}
                style={step <= level && styles.onReached}
              >
                {step + 1}
              </Text>
            </View>
            {lineTo(step + 1)}
          </Row>
          <Text
            variant="caption"
            weight={step === level ? 'bold' : 'regular'}
            ink={step === level ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.5}
            centered
          >
            {name}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  steps: { flexDirection: 'row', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.lg },
  step: { flex: 1 },
  line: { flex: 1, height: SPACE.xxs },
  circle: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  reached: { backgroundColor: colors.primary.solid },
  ahead: { backgroundColor: colors.track },
  onReached: { color: colors.primary.onSolid },
}));
