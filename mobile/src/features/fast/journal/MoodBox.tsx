import { MOOD_NAMES, MOODS, type Mood } from '@wagelight/core/fasting/journal';
import type { ReactElement } from 'react';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/form/Field';
import type { BoxProps } from '../../../ui/form/WhenBoxes';
import { Row } from '../../../ui/layout';

export function MoodBox({ value, onChange, ...words }: BoxProps<Mood | null>): ReactElement {
  return (
    <Field hint={value === null ? 'Optional.' : 'Tap it again to leave it out.'} {...words}>
      <Row wrap gap="xs" role="radiogroup" aria-label={words.label}>
        {MOODS.map(mood => (
          <Chip
            key={mood}
            label={MOOD_NAMES[mood]}
            tone="info"
            chosen={mood === value}
            onPress={() => {
              onChange(mood === value ? null : mood);
            }}
          />
        ))}
      </Row>
    </Field>
  );
}
