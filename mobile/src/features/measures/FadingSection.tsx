import { keywordFor, type Measure } from '@wagelight/core/measures/measure';
import { startOver } from '@wagelight/record/measures/reminders';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { confirm } from '../../store/questions';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { LevelRail } from './LevelRail';

export function FadingSection({ measure }: { measure: Measure }): ReactElement {
  const navigation = useAppNavigation();
  const run = useRun();

  const askToStartOver = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Start this reminder over?',
      message: 'It goes back to its full words. What you wrote and when it comes stay the same.',
      label: 'Start over',
    });
    if (agreed) await run(startOver, measure.rule.id);
  };

  return (
    <Section
      title="How it fades"
      note="Do this with no reminder since your last time, and the reminder gets one step shorter."
    >
      <RowCard>
        <LevelRail level={measure.level} />
        <LinkRow
          icon={KeyRound}
          title="Keyword"
          hint={keywordFor(measure)}
          onPress={() => navigation.navigate('ReminderKeyword', { measure })}
        />
        {measure.level > 0 && (
          <LinkRow
            icon={RotateCcw}
            title="Start over"
            hint="Go back to the full words"
            trailingIcon={null}
            onPress={askToStartOver}
          />
        )}
      </RowCard>
    </Section>
  );
}
