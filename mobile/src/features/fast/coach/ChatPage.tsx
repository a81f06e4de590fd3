import type { CoachProvider } from '@wagelight/core/fasting/provider';
import type { Id } from '@wagelight/core/id';
import { hasChat, readChat, type ChatMessage } from '@wagelight/record/coach/readChat';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Placeholder } from '../../../ui/Placeholder';
import { PagedList } from '../PagedList';
import { CoachQueue } from './CoachQueue';
import { Composer, type ComposerHandle } from './Composer';
import { Message } from './Message';
import { useClearChat } from './useClearChat';
import { useDelivery } from './useDelivery';

export function ChatPage({ provider }: { provider: CoachProvider }): ReactElement {
  const navigation = useAppNavigation();
  const clear = useClearChat();
  const deliver = useDelivery();
  const { data: canClear } = useRecordQuery(hasChat);
  const list = useRef<FlatList<ChatMessage>>(null);
  const composer = useRef<ComposerHandle>(null);

  const send = useCallback(
    (questionId: Id) => {
      list.current?.scrollToOffset({ offset: 0, animated: false });
      void deliver({ questionId, fromQueue: false });
    },
    [deliver],
  );
  const reword = useCallback((text: string) => composer.current?.add(text), []);

  return (
    <Page
      title="Coach"
      isList
      action={
        <Row>
          {canClear && <IconButton icon={Eraser} label="Clear chat" outlined onPress={clear} />}
          <IconButton
            icon={ShieldCheck}
            label="What is shared"
            outlined
            onPress={() => navigation.navigate('CoachSharing')}
          />
        </Row>
      }
      footer={<Composer ref={composer} provider={provider} onStored={send} />}
    >
      <CoachQueue />
      <PagedList
        ref={list}
        read={readChat}
        inverted
        renderItem={({ item }) => (
          <Message message={item} provider={provider} onSend={send} onReword={reword} />
        )}
        empty={
          <Placeholder
            icon={MessageCircle}
            tone="info"
            title="Ask about your fast"
            message="The coach is an AI and can be wrong. If you feel unwell, stop fasting and get medical help."
          />
        }
      />
    </Page>
  );
}
