import { keywordChoices } from '@wagelight/core/measures/keyword';
import { fullWording, keywordFor } from '@wagelight/core/measures/measure';
import { chooseKeyword } from '@wagelight/record/measures/rules';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import type { ScreenProps } from '../../navigation/routes';
import { useClose } from '../../navigation/useAppNavigation';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

export function KeywordSheet({ route }: ScreenProps<'ReminderKeyword'>): ReactElement {
  const { measure } = route.params;
  const run = useRun();
  const close = useClose();
  const present = keywordFor(measure);
  return (
    <Sheet title="Choose the keyword">
      <Text ink="muted">Which one word would bring the whole rule to mind?</Text>
      <Row wrap role="radiogroup" aria-label="Keyword">
        {keywordChoices(fullWording(measure)).map(keyword => (
          <Chip
            key={keyword}
            label={keyword}
            chosen={keyword === present}
            onPress={() => run(chooseKeyword, { ruleId: measure.rule.id, keyword }).then(close)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
