import { formatDate } from '@wagelight/core/time/format';
import { undoCompletion } from '@wagelight/record/measures/completions';
import type { ListedCompletion } from '@wagelight/record/measures/readRuleDetails';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { confirm } from '../../store/questions';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { InfoRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const VERDICTS = {
  unprompted: 'On your own',
  prompted: 'After a reminder was due',
  duplicate: 'Already counted that day',
};

function describe({ verdict, how, isSetAside }: ListedCompletion): string {
  return [
    VERDICTS[verdict],
    how === 'seen' && 'from a report you logged',
    isSetAside === 1 && 'before a fresh start',
  ]
    .filter(Boolean)
    .join(', ');
}

export function DoneList({ completions }: { completions: ListedCompletion[] }): ReactElement {
  const run = useRun();

  // The next row moves up under the finger, so without a question a double tap would undo two.
  const undo = async ({ id, day }: ListedCompletion): Promise<void> => {
    const agreed = await confirm({
      title: `Undo ${formatDate(day)}?`,
      message: 'It will no longer count as a time you did this. The reminder may get longer again.',
      label: 'Undo it',
    });
    if (agreed) await run(undoCompletion, id);
  };

  return (
    <Section title="Done lately">
      <RowCard>
        {completions.map(completion => (
          <InfoRow
            key={completion.id}
            title={formatDate(completion.day)}
            hint={describe(completion)}
          >
            <Button
              label="Undo"
              spoken={`Undo ${formatDate(completion.day)}`}
              fill="none"
              onPress={() => undo(completion)}
            />
          </InfoRow>
        ))}
      </RowCard>
    </Section>
  );
}
