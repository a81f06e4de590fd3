import { PROVIDERS } from '@wagelight/coach/providers';
import { hasChat } from '@wagelight/record/coach/readChat';
import Cpu from 'lucide-react-native/icons/cpu';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { confirm } from '../../store/questions';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Section } from '../../ui/Section';
import { useClearChat } from './coach/useClearChat';
import { useCoachAccess, type CoachAccess } from './coach/useCoachAccess';
import { useSetKey } from './coach/useSetKey';

const KEY_STATES: Record<CoachAccess['keyState'], string> = {
  saved: 'key saved',
  missing: 'no key on this phone',
  unreadable: 'the key could not be read',
};

function CoachRows({ access }: { access: CoachAccess | null }): ReactElement {
  const navigation = useAppNavigation();
  const setKey = useSetKey();
  const clearChat = useClearChat();
  const { data: canClear } = useRecordQuery(hasChat);

  const removeKey = async (): Promise<void> => {
    const isSure = await confirm({
      title: 'Remove your key?',
      message:
        'This turns the coach off and withdraws your consent. Your chat stays until you clear it.',
      label: 'Remove',
      destructive: true,
    });
    if (isSure) await setKey(null);
  };

  return (
    <RowCard>
      <LinkRow
        icon={KeyRound}
        tone="info"
        title="Provider and key"
        hint={
          access
            ? `${PROVIDERS[access.provider].name}, ${KEY_STATES[access.keyState]}`
            : 'None. The coach is off.'
        }
        onPress={() => navigation.navigate('CoachKey', { provider: access?.provider ?? null })}
      />
      {access && (
        <LinkRow
          icon={Cpu}
          tone="info"
          title="Model"
          hint={access.model}
          onPress={() =>
            navigation.navigate('CoachModel', { provider: access.provider, model: access.model })
          }
        />
      )}
      {access && (
        <LinkRow
          icon={ShieldCheck}
          tone="info"
          title="What is shared"
          hint={access.hasConsent ? 'Change it, or withdraw consent' : 'Nothing until you agree'}
          onPress={() => navigation.navigate('CoachSharing')}
        />
      )}
      {canClear && (
        <LinkRow
          icon={Eraser}
          tone="danger"
          title="Clear chat"
          trailingIcon={null}
          onPress={clearChat}
        />
      )}
      {access && (
        <LinkRow
          icon={Power}
          tone="danger"
          title="Remove key"
          trailingIcon={null}
          onPress={removeKey}
        />
      )}
    </RowCard>
  );
}

export function CoachSettings(): ReactElement {
  return (
    <Section title="Fasting coach">
      <Loaded query={useCoachAccess()}>{access => <CoachRows access={access} />}</Loaded>
    </Section>
  );
}
