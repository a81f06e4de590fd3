import type { Tone } from '@wagelight/theme/colors';
import { FONTS, TYPE, type TypeVariant, type Weight } from '@wagelight/theme/type';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useColors } from './theme';

export type Ink = Tone | 'muted';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TypeVariant;
  ink?: Ink;
  weight?: Weight;
  /** Digits of equal width, for times and money. */
  figures?: boolean;
  centered?: boolean;
  /** Takes the free width of a `Row`. */
  grow?: boolean;
}

/** A large figure shrinks to fit, as one broken in two would be misread. */
const ON_ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function useInk(ink: Ink): string {
  const colors = useColors();
  return ink === 'muted' ? colors.muted : colors[ink].text;
}

export function Text({
  variant = 'body',
  ink = 'neutral',
  weight,
  figures,
  centered,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const type = TYPE[variant];
  const face = {
    color: useInk(ink),
    fontFamily: FONTS[figures ? 'figures' : 'words'][weight ?? type.weight],
    fontSize: type.size,
    lineHeight: type.leading,
  };
  return (
    <PaperText
      maxFontSizeMultiplier={type.mostScale}
      {...((variant === 'clock' || variant === 'figure') && ON_ONE_LINE)}
      style={[
        styles.text,
        face,
        variant === 'label' && styles.label,
        figures && styles.figures,
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

/** Bold words inside a `Text`. */
export function Strong({
  children,
  ink = 'neutral',
}: Pick<TextProps, 'children' | 'ink'>): ReactElement {
  return <NativeText style={[styles.strong, { color: useInk(ink) }]}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  // The face carries the weight. Paper's own would make iOS pick the family's regular face.
  text: { flexShrink: 1, fontWeight: undefined },
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  grow: { flexGrow: 1 },
  strong: { fontFamily: FONTS.words.bold },
});
