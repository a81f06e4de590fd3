import type { Progress } from '@wagelight/core/month/figures';
import { nearMark } from '@wagelight/core/month/threshold';
import type { PayStanding } from '@wagelight/core/paychecks/warning';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from '../../ui/Bar';

interface Standings {
  progress: Progress;
  pay: PayStanding | null;
}

export function toneOf({ progress, pay }: Standings): 'warning' | undefined {
  return pay || progress.gross >= nearMark(progress.amount) ? 'warning' : undefined;
}

/** Gross against the amount, with a mark where the first alert falls. */
export function ThresholdBar(standings: Standings): ReactElement {
  const { gross, amount } = standings.progress;
  return (
    <View accessible role="img" aria-label={`${Math.floor((100 * gross) / amount)}% of the amount`}>
      <Bar value={gross} scale={amount} mark={nearMark(amount)} tone={toneOf(standings)} />
    </View>
  );
}
