import type { Tone } from '@wagelight/theme/colors';
import { SPACE } from '@wagelight/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  hint: string;
  icon: LucideIcon;
  /** Colors the value as well as the icon. */
  tone?: Tone;
  /** In place of the value and hint, where they hold abbreviations. */
  spoken?: string;
}

export function StatTile({
  label,
  value,
  hint,
  icon,
  tone,
  spoken = `${value}, ${hint}`,
}: StatTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${spoken}`} style={styles.tile}>
      <Row>
        <Text variant="label" ink="muted" grow>
          {label}
        </Text>
        <IconTile icon={icon} size="small" tone={tone} />
      </Row>
      <Text variant="headline" ink={tone} figures>
        {value}
      </Text>
      <Text variant="small" ink="muted">
        {hint}
      </Text>
    </Card>
  );
}

/** Two tiles to a line, or one when their text needs the room. */
export function StatTiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" wrap style={styles.tiles}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '47.5%',
    gap: SPACE.xxs,
    paddingVertical: SPACE.md,
  },
});
