import { CHAT_TURNS_SENT } from '@wagelight/coach/messages';
import { PROVIDERS } from '@wagelight/coach/providers';
import type { Ticks } from '@wagelight/coach/sharing';
import type { CoachProvider } from '@wagelight/core/fasting/provider';
import type { ReactElement } from 'react';
import { Card, RowCard } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { InfoRow, SwitchRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { ExactWords } from './ExactWords';

interface SharingTermsProps {
  provider: CoachProvider;
  ticks: Ticks;
  onChange: (changed: Partial<Ticks>) => unknown;
}

export function SharingTerms({ provider, ticks, onChange }: SharingTermsProps): ReactElement {
  const { name } = PROVIDERS[provider];
  return (
    <>
      <Column gap="xs">
        <Text variant="label" ink="info">
          Your choice
        </Text>
        <Text variant="title" role="heading">
          What goes to {name}
        </Text>
        <Text ink="muted">
          Each question goes from this phone straight to {name}, with your key. {name}’s usage
          charges and privacy terms apply.
        </Text>
      </Column>
      <RowCard>
        <InfoRow title="Your question" aside="Always" />
        <InfoRow title="Hours of your current fast" aside="Always" />
        <SwitchRow
          title="Last three journal entries"
          hint="Their text and mood. Turning this off starts a new chat."
          isOn={ticks.includeJournal}
          onChange={includeJournal => onChange({ includeJournal })}
        />
        <SwitchRow
          title="Earlier messages"
          hint={`The last ${CHAT_TURNS_SENT} of this chat, for follow-up questions.`}
          isOn={ticks.includeChat}
          onChange={includeChat => onChange({ includeChat })}
        />
        <InfoRow title="Work, money and benefits" aside="Never" />
      </RowCard>
      <ExactWords ticks={ticks} />
      <Card>
        <Text>
          The coach is an AI and can be wrong. It is not medical advice. You can withdraw your
          consent at any time, from the chat or in Settings.
        </Text>
        <Text variant="small" ink="muted">
          If {name} no longer has your model, Wagelight also uses your key to ask which models it
          has.
        </Text>
      </Card>
    </>
  );
}
