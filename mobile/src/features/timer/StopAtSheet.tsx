import { enteredInstant } from '@wagelight/core/time/entered';
import type { Instant } from '@wagelight/core/time/instant';
import { formatStamp } from '@wagelight/core/time/relative';
import { wallTimeOf, type WallTime } from '@wagelight/core/time/zone';
import { isClockSetBack } from '@wagelight/core/work/clock';
import { breakStart } from '@wagelight/core/work/sitting';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useLiveClock } from '../../store/liveClock';
import { useHourStyle } from '../../store/preferences';
import { FormBox } from '../../ui/form/fields';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { WallTimeBox } from '../../ui/form/WhenBoxes';
import { Notice } from '../../ui/Notice';
import { useStop } from './useStop';

const schema = z.object({ start: z.custom<WallTime>(), end: z.custom<WallTime>() });

export function StopAtSheet({ route }: ScreenProps<'StopAt'>): ReactElement {
  const { sitting } = route.params;
  const { zone } = sitting;
  const stop = useStop();
  const hourStyle = useHourStyle();
  const [opened] = useState(useLiveClock.getState);
  const isSetBack = isClockSetBack(sitting, opened.now);
  const shown = { start: sitting.start, end: breakStart(sitting) ?? opened.now };
  const started = formatStamp(sitting.start, zone, { ...opened, hourStyle });

  const form = useSaveForm({
    schema,
    initial: { start: wallTimeOf(shown.start, zone), end: wallTimeOf(shown.end, zone) },
    save(times) {
      const instant = (field: 'start' | 'end'): Instant =>
        enteredInstant(times[field], { zone, hourStyle, previous: shown[field], field });
      return stop({ start: instant('start'), end: instant('end') });
    },
  });

  return (
    <FormSheet
      title={isSetBack ? 'What were the real times?' : 'When did you stop?'}
      form={form}
      saveLabel="Stop the clock"
    >
      {isSetBack && (
        <>
          <Notice
            tone="warning"
            message={`Your phone’s clock has been set back since this sitting began at ${started}, so its length is not known.`}
          />
          <FormBox form={form} name="start" box={WallTimeBox} label="Start" />
        </>
      )}
      <FormBox
        form={form}
        name="end"
        box={WallTimeBox}
        label="End"
        hint={isSetBack ? undefined : `You started at ${started}.`}
      />
    </FormSheet>
  );
}
