import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Loaded } from '../../../ui/Loaded';
import { Page } from '../../../ui/Page';
import { Placeholder } from '../../../ui/Placeholder';
import { ChatPage } from './ChatPage';
import { ConsentPage } from './ConsentPage';
import { useCoachAccess } from './useCoachAccess';

export function CoachScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useCoachAccess();
  const access = query.data;

  if (access && access.keyState !== 'missing')
    return access.hasConsent ? (
      <ChatPage provider={access.provider} />
    ) : (
      <ConsentPage setup={access} />
    );

  return (
    <Page title="Coach">
      <Loaded query={query}>
        {() => (
          <Placeholder
            icon={KeyRound}
            tone="info"
            title="Add your key in Settings"
            message="The coach is optional. Add your own Anthropic or OpenAI key under “Fasting coach”. That provider’s usage charges apply, and nothing is sent until you agree."
            action={{
              label: 'Open Settings',
              tone: 'info',
              onPress: () => navigation.navigate('Settings', { forCoach: true }),
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}
