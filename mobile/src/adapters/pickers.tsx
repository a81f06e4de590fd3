import DateTimePicker from '@react-native-community/datetimepicker';
import { instantAt, wallTimeOf, type WallTime } from '@wagelight/core/time/zone';
import type { ReactElement } from 'react';
import type { PickerProps, Pickers } from '../services/pickers';

/** UTC skips no time, and is not affected by Hermes keeping the zone that the app started in. */
const ZONE = 'UTC';

/** Not 1970-01-01: the native view takes a timestamp of zero for no value. */
const ANY_DAY = '2001-01-01';

interface WallPickerProps extends PickerProps<WallTime> {
  mode: 'date' | 'time';
}

function WallPicker(props: WallPickerProps): ReactElement {
  const { mode, label, value, onChange, hourStyle, scheme, accentColor } = props;
  return (
    <DateTimePicker
      mode={mode}
      display="compact"
      accessibilityLabel={label}
      timeZoneName={ZONE}
      // On iOS only the locale decides between 12 and 24 hours.
      locale={mode === 'time' && hourStyle === '24-hour' ? 'en_GB' : 'en_US'}
      themeVariant={scheme}
      accentColor={accentColor}
      value={new Date(instantAt(value, ZONE))}
      onValueChange={(_event, picked) => onChange(wallTimeOf(picked.getTime(), ZONE))}
    />
  );
}

export const pickers: Pickers = {
  DayPicker: ({ value, onChange, ...look }) => (
    <WallPicker
      {...look}
      mode="date"
      value={{ day: value, hour: 12, minute: 0 }}
      onChange={({ day }) => onChange(day)}
    />
  ),
  TimePicker: ({ value, onChange, ...look }) => (
    <WallPicker
      {...look}
      mode="time"
      value={{ ...value, day: ANY_DAY }}
      onChange={({ hour, minute }) => onChange({ hour, minute })}
    />
  ),
};
