import { planMiddle } from '@wagelight/core/editing/plans';
import { dayOf } from '@wagelight/core/time/zone';
import { taskNameField } from '@wagelight/core/work/client';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useLiveWords } from '../../../store/useLive';
import { FormSheet } from '../../../ui/form/FormSheet';
import { spanWords } from '../spanWords';
import { Outcome } from './Outcome';
import { TaskField } from './TaskField';
import { TimeField } from './TimeField';
import { useTimesForm } from './useTimesForm';

export function SplitSheet({ route }: ScreenProps<'SplitTask'>): ReactElement {
  const { sitting, part, taskName } = route.params;
  const { id: sittingId, clientId, zone } = sitting;
  const span = useLiveWords(at => spanWords(part, zone, dayOf(part.start, zone), { ...at, zone }));
  const editor = useTimesForm({
    plan: ({ now }) => ({ ...planMiddle(sitting, part, now), isStartOnly: true }),
    text: { initial: '', field: taskNameField },
    propose: ({ start }, name) => ({
      kind: 'split',
      sittingId,
      partStart: part.start,
      start,
      taskName: name,
    }),
  });
  return (
    <FormSheet title="Split in two" form={editor.form} saveLabel="Split" showsMoney>
      <TimeField {...editor} edge="start" label="Switch" hint={`${taskName}: ${span}.`} />
      <TaskField form={editor.form} clientId={clientId} label="Task after the switch" />
      <Outcome {...editor} />
    </FormSheet>
  );
}
