import { planStop } from '@wagelight/core/editing/plans';
import { formatStamp } from '@wagelight/core/time/relative';
import { isClockSetBack } from '@wagelight/core/work/clock';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useLiveClock } from '../../store/liveClock';
import { useHourStyle } from '../../store/preferences';
import { FormSheet } from '../../ui/form/FormSheet';
import { Notice } from '../../ui/Notice';
import { EarlierButtons } from '../sitting/sheets/EarlierButtons';
import { Outcome } from '../sitting/sheets/Outcome';
import { TimeField } from '../sitting/sheets/TimeField';
import { useTimesForm } from '../sitting/sheets/useTimesForm';

export function StopAtSheet({ route }: ScreenProps<'StopAt'>): ReactElement {
  const { sitting } = route.params;
  const hourStyle = useHourStyle();
  const [opened] = useState(useLiveClock.getState);
  const isSetBack = isClockSetBack(sitting, opened.now);
  const started = formatStamp(sitting.start, sitting.zone, { ...opened, hourStyle });
  const editor = useTimesForm({
    plan: ({ now }) => planStop(sitting, now),
    propose: chosen => ({ kind: 'stop', chosen }),
  });

  return (
    <FormSheet
      title={isSetBack ? 'What were the real times?' : 'When did you stop?'}
      form={editor.form}
      saveLabel="Stop the clock"
      showsMoney
    >
      {isSetBack && (
        <>
          <Notice
            tone="warning"
            message={`Your phone’s clock has been set back since this sitting began at ${started}, so its length is not known.`}
          />
          <TimeField {...editor} edge="start" />
        </>
      )}
      <TimeField
        {...editor}
        edge="end"
        hint={isSetBack ? undefined : `You started at ${started}.`}
      />
      {editor.plan.shown.end === opened.now && !isSetBack && (
        <EarlierButtons {...editor} edge="end" />
      )}
      <Outcome {...editor} />
    </FormSheet>
  );
}
