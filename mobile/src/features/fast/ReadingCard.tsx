import { useQuery } from '@tanstack/react-query';
import { readingFor } from '@wagelight/content/readings/reading';
import type { ReactElement } from 'react';
import { useToday } from '../../store/liveClock';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';

export function ReadingCard(): ReactElement {
  const today = useToday();
  const query = useQuery({ queryKey: ['reading', today], queryFn: () => readingFor(today) });
  return (
    <Loaded query={query}>
      {({ text, reference }) => (
        <Card>
          <Text variant="label" ink="info" role="heading">
            Today’s reading
          </Text>
          <Text selectable>{text}</Text>
          <Text variant="small" ink="muted">
            {reference} · King James Version
          </Text>
        </Card>
      )}
    </Loaded>
  );
}
