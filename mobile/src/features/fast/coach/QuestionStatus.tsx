import { failureWords, type FailureWords } from '@wagelight/coach/failureWords';
import { PROVIDERS } from '@wagelight/coach/providers';
import type { CoachProvider } from '@wagelight/core/fasting/provider';
import type { Id } from '@wagelight/core/id';
import { removeQuestion, setQueued } from '@wagelight/record/coach/questions';
import type { ChatMessage, Unanswered } from '@wagelight/record/coach/readChat';
import { chooseModel } from '@wagelight/record/coach/setup';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useRun } from '../../../data/useRun';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { confirm } from '../../../store/questions';
import { Badge } from '../../../ui/Badge';
import { Notice } from '../../../ui/Notice';
import { useUnderWay } from './useDelivery';

export interface MessageProps {
  message: ChatMessage;
  provider: CoachProvider;
  onSend: (questionId: Id) => void;
  onReword: (text: string) => void;
}

const NO_ANSWER: FailureWords = {
  title: 'Not answered',
  message: 'Your question is saved. It goes only if you send it again.',
  remedy: 'retry',
};

/** Why a question has no answer yet, and what can be done about it. */
export function QuestionStatus({
  message: { id, text },
  isQueued,
  failed,
  provider,
  onSend,
  onReword,
}: MessageProps & Unanswered): ReactElement {
  const navigation = useAppNavigation();
  const run = useRun();
  const isUnderWay = useUnderWay(({ ids }) => ids.includes(id));
  const send = (): void => onSend(id);
  const queue = (isOn: boolean) => () => run(setQueued, { questionId: id, isQueued: isOn });

  if (isUnderWay)
    return <Badge label={`Waiting for ${PROVIDERS[provider].name}`} tone="info" live />;
  if (isQueued) {
    return (
      <Notice
        icon={Clock}
        title="Queued"
        message="It goes the next time you open Wagelight or the coach with a connection."
        actions={[
          { label: 'Send now', onPress: send },
          { label: 'Do not send', onPress: queue(false) },
        ]}
      />
    );
  }

  const remove = async (): Promise<void> => {
    const question = {
      title: 'Remove this question?',
      message: 'It will be deleted from the chat.',
    };
    if (await confirm({ ...question, label: 'Remove question', destructive: true }))
      await run(removeQuestion, id);
  };

  const { remedy, ...words } = failed ? failureWords(failed, provider) : NO_ANSWER;
  const model = failed?.suggestedModel;
  const actions = [
    remedy === 'retry' && { label: 'Try again', onPress: send },
    failed?.failure === 'offline' && { label: 'Queue it', onPress: queue(true) },
    model !== undefined && {
      label: `Ask ${model}`,
      onPress: () => run(chooseModel, model).then(send),
    },
    remedy === 'settings' && {
      label: 'Open Settings',
      onPress: () => navigation.navigate('Settings', { forCoach: true }),
    },
    remedy !== 'retry' && {
      label: 'Edit question',
      onPress: () => onReword(text),
    },
    { label: 'Remove', onPress: remove },
  ];
  return (
    <Notice
      tone={failed ? 'warning' : 'neutral'}
      {...words}
      actions={actions.filter(action => action !== false)}
    />
  );
}
