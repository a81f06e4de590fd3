import { MOOD_NAMES, MOODS, type Mood } from '@wagelight/core/fasting/journal';
import type { ReactElement } from 'react';
import { ChipChoices } from '../../../ui/form/ChipChoices';
import type { BoxProps } from '../../../ui/form/WhenBoxes';

const OPTIONS = MOODS.map(mood => ({ value: mood, label: MOOD_NAMES[mood] }));

export function MoodBox({ value, onChange, ...words }: BoxProps<Mood | null>): ReactElement {
  return (
    <ChipChoices
      hint={value === null ? 'Optional.' : 'Tap it again to leave it out.'}
      tone="info"
      options={OPTIONS}
      value={value}
      onChange={mood => {
        onChange(mood === value ? null : mood);
      }}
      {...words}
    />
  );
}
