import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { TextBox, type TextBoxProps } from './TextBox';
import type { SaveForm } from './useSaveForm';
import type { BoxProps } from './WhenBoxes';

type FormTextProps<Typed extends FieldValues, Clean> = TextBoxProps & {
  form: SaveForm<Typed, Clean>;
  name: FieldPathByValue<Typed, string>;
  /** The field that Return moves to. Without one, Return saves. */
  next?: FieldPath<Typed>;
};

export function FormText<Typed extends FieldValues, Clean>({
  form,
  name,
  next,
  ...box
}: FormTextProps<Typed, Clean>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const onReturn = (): void => {
    if (next) form.setFocus(next);
    else if (!form.formState.isSubmitting) void form.submit();
  };
  return (
    <TextBox
      inputRef={ref}
      value={value}
      onChangeText={onChange}
      // Leaving an empty field is not yet a mistake.
      onBlur={value === '' ? undefined : onBlur}
      error={fieldState.error?.message}
      {...(!box.multiline && {
        returnKeyType: next ? 'next' : 'done',
        submitBehavior: 'submit',
        onSubmitEditing: onReturn,
      })}
      {...box}
    />
  );
}

/** For money, percentages and hours. The keypad has no Return, so iOS gets a Next or Done bar. */
export function FormNumber<Typed extends FieldValues, Clean>(
  props: FormTextProps<Typed, Clean>,
): ReactElement {
  return <FormText inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}

interface FormBoxProps<Typed extends FieldValues, Clean, Name extends FieldPath<Typed>> {
  form: SaveForm<Typed, Clean>;
  name: Name;
  /** Such as `DayBox`. */
  box: ComponentType<BoxProps<FieldPathValue<Typed, Name>>>;
  label: string;
  hint?: string;
}

export function FormBox<Typed extends FieldValues, Clean, Name extends FieldPath<Typed>>({
  form,
  name,
  box: Box,
  ...words
}: FormBoxProps<Typed, Clean, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Box
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...words}
    />
  );
}
