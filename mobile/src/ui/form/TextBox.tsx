import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import { TYPE } from '@wagelight/theme/type';
import { useContext, useRef, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { ScrollingContext } from '../Scroller';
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
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const scrolling = useContext(ScrollingContext);
  const field = useRef<View>(null);
  const isFocused = useRef(false);
  const setFocused = (focused: boolean): void => {
    isFocused.current = focused;
    scrolling?.follow(focused ? field.current : null);
  };
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    TYPE.heading.leading * Math.min(Math.max(fontScale, 1), TYPE.heading.mostScale);
  return (
    // It grows with an error or another line of text.
    <View ref={field} onLayout={() => isFocused.current && scrolling?.reveal(field.current)}>
      <Field label={label} hint={hint} error={error} isSelfLabelled>
        <TextInput
          ref={inputRef}
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          error={error !== undefined}
          multiline={multiline}
          // It grows with its text, and leaves following the caret to the page.
          scrollEnabled={!scrolling}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={TYPE.heading.mostScale}
          outlineStyle={styles.outline}
          style={[styles.input, !multiline && { height: lineHeight + 2 * SPACE.md }]}
          contentStyle={
            multiline && [
              styles.lines,
              {
                minHeight:
                  Math.max(lineHeight, TYPE.heading.leading * (input.numberOfLines ?? 1)) +
                  2 * SPACE.md,
              },
            ]
          }
          {...input}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  input: { fontSize: TYPE.heading.size },
  lines: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
});
