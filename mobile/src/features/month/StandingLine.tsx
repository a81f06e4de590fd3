import type { Progress } from '@wagelight/core/month/figures';
import { standingWords } from '@wagelight/core/month/words';
import type { ReactElement } from 'react';
import { useLiveWords } from '../../store/useLive';
import { Strong, Text } from '../../ui/Text';

export function StandingLine({ progress }: { progress: Progress }): ReactElement {
  const { lead, when } = useLiveWords(at => standingWords(progress, at));
  return (
    <Text>
      {lead}
      <Strong>{when}</Strong>.
    </Text>
  );
}
