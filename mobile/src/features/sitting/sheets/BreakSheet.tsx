import { planNewBreak, planSpan } from '@wagelight/core/editing/plans';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { FormSheet } from '../../../ui/form/FormSheet';
import { Outcome } from './Outcome';
import { RemoveButton } from './RemoveButton';
import { StartAndEnd } from './TimeField';
import { useTimesForm } from './useTimesForm';

export function BreakSheet({ route }: ScreenProps<'SittingBreak'>): ReactElement {
  const { sitting, part } = route.params;
  const sittingId = sitting.id;
  const editor = useTimesForm({
    plan: ({ now }) => (part ? planSpan(sitting, part, now) : planNewBreak(sitting, now)),
    propose: times =>
      part
        ? { kind: 'part', sittingId, partStart: part.start, ...times }
        : { kind: 'addBreak', sittingId, ...times },
  });
  return (
    <FormSheet title={part ? 'Edit break' : 'Add an unpaid break'} form={editor.form} showsMoney>
      <StartAndEnd {...editor} />
      <Outcome {...editor} />
      {part && (
        <RemoveButton
          label="Remove break, count it as work"
          removal={{ kind: 'removeBreak', sittingId, partStart: part.start }}
          form={editor.form}
        />
      )}
    </FormSheet>
  );
}
