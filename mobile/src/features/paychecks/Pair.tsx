import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../ui/layout';

const NARROWEST_FIELD = 150;

/** Two fields side by side, or one above the other on a narrow phone or with large text. */
export function Pair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" style={styles.pair}>
      {children.map((field, index) => (
        <Column key={index} grow style={{ flexBasis: NARROWEST_FIELD * fontScale }}>
          {field}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
