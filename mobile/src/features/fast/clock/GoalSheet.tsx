import { LONGEST_GOAL, typedGoalField } from '@wagelight/core/fasting/fast';
import { count } from '@wagelight/core/text';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../../navigation/routes';
import { Chip } from '../../../ui/Chip';
import { FormNumber } from '../../../ui/form/fields';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { Row } from '../../../ui/layout';
import { FastFormSheet } from '../FastFormSheet';
import { chooseGoal } from './goalChoice';

const COMMON_GOALS = [12, 14, 16, 18, 20, 24];

const schema = z.object({ goalHours: typedGoalField });

export function GoalSheet({ route }: ScreenProps<'FastGoal'>): ReactElement {
  const form = useSaveForm({
    schema,
    initial: { goalHours: String(route.params.goalHours) },
    save: ({ goalHours }) => chooseGoal(goalHours),
  });
  const pick = (hours: number): void => {
    chooseGoal(hours);
    form.leave();
  };

  return (
    <FastFormSheet title="Your goal" form={form} saveLabel="Set goal">
      <Row wrap role="radiogroup" aria-label="Common goals">
        {COMMON_GOALS.map(hours => (
          <Chip
            key={hours}
            label={count(hours, 'hour')}
            tone="info"
            chosen={hours === route.params.goalHours}
            onPress={() => pick(hours)}
          />
        ))}
      </Row>
      <FormNumber
        form={form}
        name="goalHours"
        label="Goal in hours"
        inputMode="numeric"
        hint={`From 1 to ${LONGEST_GOAL}.`}
      />
    </FastFormSheet>
  );
}
