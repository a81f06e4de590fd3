import type { Fast } from '@wagelight/core/fasting/fast';
import { summarizeFast } from '@wagelight/core/fasting/words';
import { count } from '@wagelight/core/text';
import { formatElapsed } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { useLiveWords } from '../../../store/useLive';
import { Strong, Text } from '../../../ui/Text';
import { Ring } from './Ring';

/** The ring does not grow with the phone's text size. */
const IN_RING = { maxFontSizeMultiplier: 1.4, centered: true };

export function FastFace({ fast }: { fast: Fast | null }): ReactElement {
  const summary = useLiveWords(at => fast && summarizeFast(fast, at));
  return (
    <>
      <Ring
        share={summary?.share ?? 0}
        spoken={summary ? `${summary.stateName}: ${summary.length}` : 'No fast started'}
      >
        <Text weight="bold" ink={summary ? 'info' : 'muted'} {...IN_RING}>
          {summary?.stateName ?? 'Ready'}
        </Text>
        <Text variant="figure" ink={summary ? 'neutral' : 'muted'} figures>
          {formatElapsed(summary?.seconds ?? 0)}
        </Text>
        <Text ink="muted" {...IN_RING}>
          {fast ? `of ${count(fast.goalHours, 'hour')}` : 'Choose a goal'}
        </Text>
      </Ring>
      {summary && (
        <Text variant="small" ink="muted" centered>
          Started <Strong>{summary.started}</Strong> ·{' '}
          {summary.state === 'active' ? 'Goal at' : 'Ended'} <Strong>{summary.finish}</Strong>
        </Text>
      )}
    </>
  );
}
