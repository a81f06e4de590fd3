import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import { TYPE } from '@wagelight/theme/type';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useScheme } from '../theme';
import { Field, type FieldWords } from './Field';

export type TextBoxProps = FieldWords &
  Omit<TextInputProps, 'label' | 'error' | 'ref'> & { inputRef?: Ref<NativeTextInput> };

export function TextBox({
  label,
  hint,
  error,
  inputRef,
  multiline,
  ...input
}: TextBoxProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    TYPE.heading.leading * Math.min(Math.max(fontScale, 1), TYPE.heading.mostScale);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        multiline={multiline}
        keyboardAppearance={useScheme()}
        maxFontSizeMultiplier={TYPE.heading.mostScale}
        outlineStyle={styles.outline}
        style={[styles.input, !multiline && { height: lineHeight + 2 * SPACE.md }]}
        contentStyle={
          multiline && [
            styles.lines,
            { minHeight: lineHeight * (input.numberOfLines ?? 1) + 2 * SPACE.md },
          ]
        }
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  input: { fontSize: TYPE.heading.size },
  lines: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
});
