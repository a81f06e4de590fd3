import { planSitting } from '@wagelight/core/editing/plans';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { FormSheet } from '../../../ui/form/FormSheet';
import { EarlierButtons } from './EarlierButtons';
import { Outcome } from './Outcome';
import { StartAndEnd } from './TimeField';
import { useTimesForm } from './useTimesForm';

export function SittingTimesSheet({ route }: ScreenProps<'SittingTimes'>): ReactElement {
  const { sitting } = route.params;
  const isRunning = sitting.end === null;
  const editor = useTimesForm({
    plan: ({ now }) => planSitting(sitting, now),
    propose: times => ({ kind: 'times', sittingId: sitting.id, ...times }),
  });
  return (
    <FormSheet
      title={isRunning ? 'When did you start?' : 'Start and end'}
      form={editor.form}
      showsMoney
    >
      <StartAndEnd {...editor} />
      {isRunning && <EarlierButtons {...editor} edge="start" />}
      <Outcome {...editor} />
    </FormSheet>
  );
}
