import { LONGEST_GOAL } from '@wagelight/core/fasting/fast';
import { count } from '@wagelight/core/text';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { chooseGoal } from './goalChoice';

export function GoalPicker({ goalHours }: { goalHours: number }): ReactElement {
  const navigation = useAppNavigation();
  const step = (hours: number) => (): void => {
    chooseGoal(hours);
    AccessibilityInfo.announceForAccessibility(count(hours, 'hour'));
  };
  return (
    <Row>
      <IconButton
        icon={Minus}
        label="One hour less"
        outlined
        disabled={goalHours === 1}
        onPress={step(goalHours - 1)}
      />
      <Column grow>
        <Button
          label={`Goal: ${count(goalHours, 'hour')}`}
          fill="tinted"
          tone="info"
          onPress={() => navigation.navigate('FastGoal', { goalHours })}
        />
      </Column>
      <IconButton
        icon={Plus}
        label="One hour more"
        outlined
        disabled={goalHours === LONGEST_GOAL}
        onPress={step(goalHours + 1)}
      />
    </Row>
  );
}
