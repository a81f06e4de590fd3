import { useQuery } from '@tanstack/react-query';
import type { CoachMessage } from '@wagelight/coach/client';
import { sharedMessages, type Ticks } from '@wagelight/coach/sharing';
import { readBackground } from '@wagelight/record/coach/readBackground';
import { useState, type ReactElement } from 'react';
import { useRecord } from '../../../data/recordContext';
import { useServices } from '../../../services/context';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';

const SPEAKERS: Record<CoachMessage['role'], string> = {
  system: 'Wagelight’s instructions',
  user: 'You',
  assistant: 'Coach',
};

/** The very messages that a question would be sent with now. */
export function ExactWords({ ticks }: { ticks: Ticks }): ReactElement {
  const record = useRecord();
  const { device } = useServices();
  const query = useQuery({
    queryKey: ['coach-background'],
    queryFn: () => record.read(readBackground, device.now()),
  });
  const [withInstructions, setWithInstructions] = useState(false);
  return (
    <Card label="The exact words, if you asked now">
      <Loaded query={query}>
        {background =>
          sharedMessages('…', background, ticks)
            .filter(({ role }) => withInstructions || role !== 'system')
            .map(({ role, text }, index) => (
              <Column key={index}>
                <Text variant="small" weight="bold" ink="info">
                  {SPEAKERS[role]}
                </Text>
                <Text variant="small">{text}</Text>
              </Column>
            ))
        }
      </Loaded>
      <Button
        label={`${withInstructions ? 'Hide' : 'Show'} the instructions sent with it`}
        fill="none"
        tone="info"
        onPress={() => setWithInstructions(!withInstructions)}
      />
    </Card>
  );
}
