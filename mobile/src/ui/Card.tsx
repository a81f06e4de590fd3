import { RADIUS, SHADOW, SPACE } from '@wagelight/theme/metrics';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { Text } from './Text';
import { themedStyles } from './theme';

export function Card({
  label,
  children,
  style,
  ...rest
}: ViewProps & { label?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]} {...rest}>
      {label !== undefined && (
        <Text variant="label" ink="muted" role="heading">
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A card of rows, with a line between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {/* Clipping the card itself would cut off its shadow. */}
      <View style={styles.clip}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider style={styles.divider} />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  clip: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { marginHorizontal: SPACE.lg },
}));
