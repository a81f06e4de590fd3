import type { Day } from '@wagelight/core/time/calendar';
import { formatTimeOfDay } from '@wagelight/core/time/format';
import type { TimeOfDay } from '@wagelight/core/time/zone';
import type { PickerProps } from '@wagelight/mobile/src/services/pickers';
import { useState, type CSSProperties, type ReactElement } from 'react';

const SHAPE: CSSProperties = {
  boxSizing: 'border-box',
  height: 44,
  minWidth: 44,
  padding: '0 10px',
  border: 0,
  borderRadius: 12,
  font: '16px DMSans-Medium',
};

const COLORS = {
  light: { color: '#000000', background: 'rgb(118 118 128 / 12%)' },
  dark: { color: '#ffffff', background: 'rgb(118 118 128 / 24%)' },
};

const DAYS = { min: '1900-01-01', max: '9999-12-31' };

function Picker(props: PickerProps<string> & { type: 'date' | 'time' }): ReactElement {
  const { type, label, value, onChange, scheme, accentColor } = props;
  // The phone's control cannot be half filled in, so the app never hears of such a value.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={type}
      aria-label={label}
      required
      {...(type === 'date' && DAYS)}
      value={unfinished ?? value}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={{ ...SHAPE, ...COLORS[scheme], colorScheme: scheme, outlineColor: accentColor }}
    />
  );
}

export function DayPicker(props: PickerProps<Day>): ReactElement {
  return <Picker {...props} type="date" />;
}

export function TimePicker({ value, onChange, ...props }: PickerProps<TimeOfDay>): ReactElement {
  return (
    <Picker
      {...props}
      type="time"
      value={formatTimeOfDay(value, '24-hour')}
      onChange={text => onChange({ hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) })}
    />
  );
}
