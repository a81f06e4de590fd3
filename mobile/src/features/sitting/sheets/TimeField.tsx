import { passOf, pick, type Edge, type PickedTimes } from '@wagelight/core/editing/picked';
import { formatTimeOfDay } from '@wagelight/core/time/format';
import { otherZoneName } from '@wagelight/core/time/relative';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useLiveClock, useZone } from '../../../store/liveClock';
import { useHourStyle } from '../../../store/preferences';
import { WallTimeBox } from '../../../ui/form/WhenBoxes';
import { Segments } from '../../../ui/Segments';
import type { TimesForm } from './useTimesForm';

interface TimeFieldProps extends TimesForm {
  edge: Edge;
  label?: string;
  hint?: string;
}

export function TimeField({ form, plan, times, edge, ...words }: TimeFieldProps): ReactElement {
  const { fieldState } = useController({ control: form.control, name: edge });
  const hourStyle = useHourStyle();
  const zoneName = otherZoneName(plan.shown[edge], plan.zone, useZone());
  const label = words.label ?? (edge === 'start' ? 'Start' : 'End');
  const time = formatTimeOfDay(times[edge], hourStyle);
  const pass = passOf(times, edge, plan, hourStyle);
  const hints = [
    words.hint,
    zoneName && `In ${zoneName}.`,
    pass !== null && `${time} came twice, because the clocks went back.`,
  ].filter(Boolean);

  const set = ({ start, end }: PickedTimes): void => {
    form.clearErrors();
    form.setValue('start', start, { shouldDirty: true });
    form.setValue('end', end, { shouldDirty: true });
  };

  return (
    <>
      <WallTimeBox
        label={label}
        hint={hints.length > 0 ? hints.join(' ') : undefined}
        error={fieldState.error?.message}
        value={times[edge]}
        onChange={wall => set(pick(times, edge, wall, plan, useLiveClock.getState().now))}
      />
      {pass !== null && (
        <Segments
          label={`${label}: which ${time}?`}
          options={[
            { value: 0, label: `The first ${time}` },
            { value: 1, label: `The second ${time}` },
          ]}
          value={pass}
          onChange={chosen => set({ ...times, [edge]: { ...times[edge], pass: chosen } })}
        />
      )}
    </>
  );
}

export function StartAndEnd(editor: TimesForm): ReactElement {
  return (
    <>
      <TimeField {...editor} edge="start" />
      {!editor.plan.isStartOnly && <TimeField {...editor} edge="end" />}
    </>
  );
}
