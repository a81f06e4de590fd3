import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { CAUTION } from './caution';

export function CautionSheet(): ReactElement {
  return (
    <Sheet title={CAUTION.title}>
      <Card label="Before you fast">
        <Text>{CAUTION.doctor}</Text>
      </Card>
      <Card label="While you fast">
        <Text>{CAUTION.stop} In an emergency, call 911. Ending a fast early is always fine.</Text>
      </Card>
      <Text variant="small" ink="muted" centered>
        Wagelight keeps time. It is not medical advice.
      </Text>
    </Sheet>
  );
}
