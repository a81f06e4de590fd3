import type { Day } from '@wagelight/core/time/calendar';
import type { TimeOfDay, WallTime } from '@wagelight/core/time/zone';
import type { ReactElement } from 'react';
import { useServices } from '../../services/context';
import type { PickerProps } from '../../services/pickers';
import { useHourStyle } from '../../store/preferences';
import { Row } from '../layout';
import { useColors, useScheme } from '../theme';
import { Field, type FieldWords } from './Field';

type ControlProps<Value> = Pick<PickerProps<Value>, 'label' | 'value' | 'onChange'>;
export type BoxProps<Value> = FieldWords & ControlProps<Value>;

function usePickerLook(): Omit<PickerProps<never>, keyof ControlProps<never>> {
  return { hourStyle: useHourStyle(), scheme: useScheme(), accentColor: useColors().primary.solid };
}

function DayControl(props: ControlProps<Day>): ReactElement {
  const { pickers } = useServices();
  return <pickers.DayPicker {...usePickerLook()} {...props} />;
}

function TimeControl(props: ControlProps<TimeOfDay>): ReactElement {
  const { pickers } = useServices();
  return <pickers.TimePicker {...usePickerLook()} {...props} />;
}

export function DayBox({ value, onChange, ...words }: BoxProps<Day>): ReactElement {
  return (
    <Field {...words}>
      <Row>
        <DayControl label={words.label} value={value} onChange={onChange} />
      </Row>
    </Field>
  );
}

export function TimeBox({ value, onChange, ...words }: BoxProps<TimeOfDay>): ReactElement {
  return (
    <Field {...words}>
      <Row>
        <TimeControl label={words.label} value={value} onChange={onChange} />
      </Row>
    </Field>
  );
}

/** A date and a time, spoken as "<label> date" and "<label> time". */
export function WallTimeBox({ value, onChange, ...words }: BoxProps<WallTime>): ReactElement {
  return (
    <Field {...words}>
      <Row wrap>
        <DayControl
          label={`${words.label} date`}
          value={value.day}
          onChange={day => onChange({ ...value, day })}
        />
        <TimeControl
          label={`${words.label} time`}
          value={value}
          onChange={({ hour, minute }) => onChange({ ...value, hour, minute })}
        />
      </Row>
    </Field>
  );
}
