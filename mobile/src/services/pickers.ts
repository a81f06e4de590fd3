import type { Day } from '@wagelight/core/time/calendar';
import type { HourStyle } from '@wagelight/core/time/format';
import type { TimeOfDay } from '@wagelight/core/time/zone';
import type { ComponentType } from 'react';

export interface PickerProps<Value> {
  /** Spoken, not drawn. */
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  hourStyle: HourStyle;
  scheme: 'light' | 'dark';
  accentColor: string;
}

/** The system's compact controls. They know no zone, so a time that the clocks skipped can be picked. */
export interface Pickers {
  DayPicker: ComponentType<PickerProps<Day>>;
  TimePicker: ComponentType<PickerProps<TimeOfDay>>;
}
