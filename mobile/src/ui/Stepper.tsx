import { SPACE } from '@wagelight/theme/metrics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Tappable, type PressHandler } from './Tappable';
import { Text } from './Text';

interface StepperProps {
  title: string;
  /** What one step is, such as "week". */
  unit: string;
  onStep: (direction: 1 | -1) => void;
  /** Opens a way to jump further. */
  onPressTitle: PressHandler;
}

/** A period with arrows to the one before and after, as a row of a `RowCard`. */
export function Stepper({ title, unit, onStep, onPressTitle }: StepperProps): ReactElement {
  // VoiceOver stays on the arrow, so it is told where the step led. The next step may cut in.
  const hasStepped = useRef(false);
  useEffect(() => {
    if (hasStepped.current) AccessibilityInfo.announceForAccessibility(title);
    hasStepped.current = false;
  }, [title]);
  const step = (direction: 1 | -1): void => {
    hasStepped.current = true;
    onStep(direction);
  };
  return (
    <Row gap="xxs" style={styles.row}>
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => step(-1)} />
      <Tappable
        aria-label={`${title}, choose another ${unit}`}
        onPress={onPressTitle}
        style={styles.title}
      >
        <Text weight="bold" centered>
          {title}
        </Text>
      </Tappable>
      <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => step(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xxs },
  title: { flex: 1 },
});
