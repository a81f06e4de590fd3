import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Segments, type Option } from '../Segments';
import { Field, type FieldWords } from './Field';
import type { SaveForm } from './useSaveForm';

interface FormChoiceProps<
  Typed extends FieldValues,
  Clean,
  Name extends FieldPath<Typed>,
> extends FieldWords {
  form: SaveForm<Typed, Clean>;
  name: Name;
  options: readonly Option<FieldPathValue<Typed, Name>>[];
}

export function FormChoice<Typed extends FieldValues, Clean, Name extends FieldPath<Typed>>({
  form,
  name,
  options,
  ...words
}: FormChoiceProps<Typed, Clean, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field error={fieldState.error?.message} {...words}>
      <Segments
        label={words.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
