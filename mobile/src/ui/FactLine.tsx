import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';

type FactLineProps = { label: string; value: string; hint?: string; spokenValue?: string } & Pick<
  ComponentProps<typeof Text>,
  'variant' | 'ink' | 'weight' | 'figures'
>;

/** A label with its value at the right, and any hint beneath. It is spoken as one line. */
export function FactLine({
  label,
  value,
  hint = '',
  spokenValue = value,
  figures = true,
  ...look
}: FactLineProps): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={[label, spokenValue, hint].filter(Boolean).join(', ')}
    >
      <Row wrap style={styles.line}>
        <Text {...look} grow>
          {label}
        </Text>
        <Text {...look} figures={figures}>
          {value}
        </Text>
      </Row>
      {hint !== '' && (
        <Text variant="small" ink={look.ink ?? 'muted'}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'flex-end', rowGap: 0 } });
