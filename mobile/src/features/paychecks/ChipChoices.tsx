import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/form/Field';
import type { BoxProps } from '../../ui/form/WhenBoxes';
import { Row } from '../../ui/layout';
import type { Option } from '../../ui/Segments';

/** One of several options, where there may be too many or too long for `Segments`. */
export function ChipChoices<Value>({
  options,
  value,
  onChange,
  ...words
}: BoxProps<Value> & { options: readonly Option<Value>[] }): ReactElement {
  return (
    <Field {...words}>
      <Row wrap role="radiogroup" aria-label={words.label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
