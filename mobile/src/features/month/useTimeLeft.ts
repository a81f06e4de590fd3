import type { Watch } from '@wagelight/core/month/figures';
import { outlookFor, timeLeft, type TimeLeft } from '@wagelight/core/month/outlook';
import { MINUTE, SECOND } from '@wagelight/core/time/instant';
import type { Client } from '@wagelight/core/work/client';
import { useMemo } from 'react';
import { useZone } from '../../store/liveClock';
import { useLive } from '../../store/useLive';

/**
 * Looks ahead once a minute, from its last second so as to err short, or each second while
 * another client's clock is using up the amount.
 */
export function useTimeLeft(watch: Watch, client: Client): TimeLeft {
  const zone = useZone();
  const isBusy = (watch.work.running?.clientId ?? client.id) !== client.id;
  const from = useLive(now => (isBusy ? now : now - (now % MINUTE) + MINUTE - SECOND));
  const outlook = useMemo(
    () => outlookFor(watch, client, { now: from, zone }),
    [watch, client, from, zone],
  );
  return useLive(now => timeLeft(outlook, now));
}
