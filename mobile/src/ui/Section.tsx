import { SPACE } from '@wagelight/theme/metrics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';

export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label" ink="muted" role="heading" style={styles.inset}>
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="small" ink="muted" style={styles.inset}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.sm },
  inset: { paddingHorizontal: SPACE.xs },
});
