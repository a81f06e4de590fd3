import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  centered?: boolean;
}

export function Column({
  gap,
  centered,
  grow,
  style,
  ...rest
}: LayoutProps & { grow?: boolean }): ReactElement {
  return (
    <View
      style={[
        gap && { gap: SPACE[gap] },
        centered && styles.centeredColumn,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

/** With `wrap`, what does not fit, as with large text, moves to the next line. */
export function Row({
  gap = 'sm',
  centered,
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACE[gap] },
        centered && styles.centeredRow,
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centeredRow: { justifyContent: 'center' },
  centeredColumn: { alignItems: 'center' },
  grow: { flexGrow: 1, flexShrink: 1 },
});
