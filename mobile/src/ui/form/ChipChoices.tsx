import type { ReactElement } from 'react';
import { Chips, type ChipsProps } from '../Chip';
import { Field, type FieldWords } from './Field';

export function ChipChoices<Value>({
  hint,
  error,
  ...chips
}: FieldWords & ChipsProps<Value>): ReactElement {
  return (
    <Field label={chips.label} hint={hint} error={error}>
      <Chips {...chips} />
    </Field>
  );
}
