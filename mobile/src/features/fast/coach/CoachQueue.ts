import { readQueue } from '@wagelight/record/coach/readChat';
import { useEffect } from 'react';
import { useRecord } from '../../../data/recordContext';
import { useServices } from '../../../services/context';
import { useDelivery } from './useDelivery';

/** Tries the queued questions when it is mounted, and each time the app comes to the foreground. */
export function CoachQueue(): null {
  const record = useRecord();
  const { device } = useServices();
  const send = useDelivery();

  useEffect(() => {
    const sendAll = async (): Promise<void> => {
      // A queue that cannot be read now is tried again next time.
      for (const questionId of await record.read(readQueue).catch(() => []))
        await send({ questionId, fromQueue: true });
    };
    void sendAll();
    return device.onPresenceChange(presence => {
      if (presence === 'foreground') void sendAll();
    });
  }, [record, device, send]);

  return null;
}
