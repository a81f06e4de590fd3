import { SILENT, type Level, type Measure } from '@wagelight/core/measures/measure';
import { actionOf } from '@wagelight/core/measures/rule';
import { markDone, undoCompletion, type Marked } from '@wagelight/record/measures/completions';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { showToast } from '../../store/toasts';
import { Button, type ButtonProps } from '../../ui/Button';

const NOW_READS: Record<Level, string> = {
  0: 'The reminder keeps its full words.',
  1: 'The reminder is now just its first part.',
  2: 'The reminder is now one word.',
  3: 'This reminder will no longer be sent.',
};

function describe({ verdict, level }: Marked): string {
  if (verdict === 'prompted' && level === SILENT) return 'Done.';
  return {
    unprompted: `Done on your own. ${NOW_READS[level]}`,
    prompted: 'Done. A reminder had come due, so it stays the same.',
    duplicate: 'Done. Today’s report was already counted.',
  }[verdict];
}

export interface DoneButtonProps extends Pick<ButtonProps, 'fill'> {
  measure: Measure;
}

export function DoneButton({ measure, fill }: DoneButtonProps): ReactElement {
  const { rule } = measure;
  const run = useRun();
  const mark = async (): Promise<void> => {
    const marked = await run(markDone, rule.id);
    showToast({
      tone: 'success',
      message: describe(marked),
      action: { label: 'Undo', onPress: () => run(undoCompletion, marked.id) },
    });
  };
  return (
    <Button
      label="I did this"
      spoken={`I did this: ${actionOf(rule).label}`}
      fill={fill}
      onPress={mark}
    />
  );
}
