import { LONGEST_GOAL, typedGoalField } from '@wagelight/core/fasting/fast';
import { count } from '@wagelight/core/text';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../../navigation/routes';
import { Chips } from '../../../ui/Chip';
import { FormNumber } from '../../../ui/form/fields';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { FastFormSheet } from '../FastFormSheet';
import { chooseGoal } from './goalChoice';

const COMMON_GOALS = [12, 14, 16, 18, 20, 24].map(value => ({
  value,
  label: count(value, 'hour'),
}));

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
      <Chips
        label="Common goals"
        tone="info"
        options={COMMON_GOALS}
        value={route.params.goalHours}
        onChange={pick}
      />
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
