import { keywordChoices } from '@wagelight/core/measures/keyword';
import { fullWording, keywordFor } from '@wagelight/core/measures/measure';
import { chooseKeyword } from '@wagelight/record/measures/rules';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useClose } from '../../navigation/useAppNavigation';
import { Chips } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function KeywordSheet({ route }: ScreenProps<'ReminderKeyword'>): ReactElement {
  const { measure } = route.params;
  const run = useRun();
  const close = useClose();
  return (
    <Sheet title="Choose the keyword">
      <Text ink="muted">Which one word would bring the whole rule to mind?</Text>
      <Chips
        label="Keyword"
        options={keywordChoices(fullWording(measure)).map(word => ({ value: word, label: word }))}
        value={keywordFor(measure)}
        onChange={keyword => run(chooseKeyword, { ruleId: measure.rule.id, keyword }).then(close)}
      />
    </Sheet>
  );
}
