import type { ReactElement } from 'react';
import { Text } from '../../ui/Text';

export function NotAdvice(): ReactElement {
  return (
    <Text variant="caption" ink="muted" centered>
      Rules have exceptions and can change. This is not legal, medical, tax or benefits advice.
    </Text>
  );
}
