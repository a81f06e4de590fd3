import { deliver, type Sending } from '@wagelight/coach/deliver';
import { failureWords } from '@wagelight/coach/failureWords';
import type { Id } from '@wagelight/core/id';
import { chatStore } from '@wagelight/record/coach/chatStore';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { useRecord } from '../../../data/recordContext';
import { useRun } from '../../../data/useRun';
import { useServices } from '../../../services/context';
import { showFailure, showToast } from '../../../store/toasts';
import { refuseKeychain } from './keychainTrouble';

/** The questions on their way. After a kill there are none, so those read as unanswered. */
export const useUnderWay = create<{ ids: Id[] }>(() => ({ ids: [] }));

export async function whileUnderWay(id: Id, work: () => Promise<void>): Promise<void> {
  useUnderWay.setState(({ ids }) => ({ ids: [...ids, id] }));
  try {
    await work();
  } finally {
    useUnderWay.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }
}

/** Sends a stored question, if it may go, and tells VoiceOver what came back. Never rejects. */
export function useDelivery(): (sending: Sending) => Promise<void> {
  const record = useRecord();
  const run = useRun();
  const { keychain, connectCoach } = useServices();

  return useCallback(
    async sending => {
      if (useUnderWay.getState().ids.includes(sending.questionId)) return;
      await whileUnderWay(sending.questionId, async () => {
        const reply = await deliver(sending, {
          store: chatStore(record, run),
          readKey: provider => keychain.read(provider).catch(refuseKeychain),
          connect: connectCoach,
        });
        if (!reply) return;
        const { outcome, provider } = reply;
        if (!sending.fromQueue) {
          AccessibilityInfo.announceForAccessibility(
            outcome.kind === 'answer' ? outcome.text : failureWords(outcome, provider).title,
          );
        } else if (outcome.kind === 'answer') {
          showToast({ tone: 'success', message: 'The coach has answered your queued question.' });
        } else if (outcome.failure !== 'offline') {
          showToast({
            tone: 'warning',
            message: 'Your queued question was not answered. Open the coach to see why.',
          });
        }
      }).catch(showFailure);
    },
    [record, run, keychain, connectCoach],
  );
}
