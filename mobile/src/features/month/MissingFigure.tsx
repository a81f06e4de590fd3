import { formatShortAmount } from '@wagelight/core/money/format';
import type { Threshold } from '@wagelight/core/month/threshold';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';

interface MissingFigureProps {
  threshold: Pick<Threshold, 'preset' | 'amount' | 'borrowedFrom'>;
  year: number;
}

/** Says when another year's figure stands in for this one's, and asks for the right one. */
export function MissingFigure({ threshold, year }: MissingFigureProps): ReactNode {
  const { preset, amount, borrowedFrom } = threshold;
  const navigation = useAppNavigation();
  if (preset === null || borrowedFrom === null) return null;
  return (
    <Notice
      tone="warning"
      message={`Wagelight has no amount for ${year}, so it is using ${borrowedFrom}’s ${formatShortAmount(amount)}.`}
      actions={[
        {
          label: `Enter the ${year} amount`,
          onPress: () => navigation.navigate('PresetAmount', { preset, year }),
        },
      ]}
    />
  );
}
