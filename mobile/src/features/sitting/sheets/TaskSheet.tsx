import { planSpan } from '@wagelight/core/editing/plans';
import { taskNameField } from '@wagelight/core/work/client';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button } from '../../../ui/Button';
import { FormSheet } from '../../../ui/form/FormSheet';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Outcome } from './Outcome';
import { RemoveButton } from './RemoveButton';
import { TaskField } from './TaskField';
import { StartAndEnd } from './TimeField';
import { useTimesForm } from './useTimesForm';

export function TaskSheet({ route }: ScreenProps<'SittingTask'>): ReactElement {
  const { sitting, part, taskName } = route.params;
  const navigation = useAppNavigation();
  const target = { sittingId: sitting.id, partStart: part.start };
  const hasOthers = sitting.segments.length > 1;
  const editor = useTimesForm({
    plan: ({ now }) => planSpan(sitting, part, now),
    text: { initial: taskName, field: taskNameField },
    propose: (times, name) => ({
      kind: 'part',
      ...target,
      ...times,
      taskName: name === taskName ? undefined : name,
    }),
  });

  return (
    <FormSheet title="Edit task" form={editor.form} showsMoney>
      <TaskField form={editor.form} clientId={sitting.clientId} />
      <StartAndEnd {...editor} />
      {hasOthers && (
        <Text variant="small" ink="muted">
          The task or break next to it grows or shrinks to match.
        </Text>
      )}
      <Outcome {...editor} />
      <Row wrap centered>
        <Button
          label="Split in two"
          icon={Scissors}
          fill="none"
          onPress={() => navigation.replace('SplitTask', route.params)}
        />
        {hasOthers && (
          <RemoveButton
            label="Remove this time"
            removal={{ kind: 'removeTask', ...target }}
            form={editor.form}
          />
        )}
      </Row>
    </FormSheet>
  );
}
