import { YEARLY_AMOUNTS } from '@wagelight/content/amounts/yearly';
import { groupBy } from '@wagelight/core/collections';
import type { Measure } from '@wagelight/core/measures/measure';
import { formatAmount } from '@wagelight/core/money/format';
import { figureFor, type PresetId } from '@wagelight/core/month/threshold';
import { yearOf } from '@wagelight/core/time/calendar';
import { formatDate } from '@wagelight/core/time/format';
import { acceptNewSentence } from '@wagelight/record/measures/rules';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useToday } from '../../store/liveClock';
import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

function YearAmount({ preset }: { preset: PresetId }): ReactElement {
  const thisYear = yearOf(useToday());
  const { year, amount } = figureFor(YEARLY_AMOUNTS, preset, thisYear);
  const label = `${formatAmount(amount)} a month in ${year}`;
  if (year === thisYear) return <Badge label={label} />;
  return (
    <Badge tone="warning" label={`${label}. Ask Social Security for the ${thisYear} amount.`} />
  );
}

/** A rule with its sources, and a mark if an update has changed it. */
export function RuleSentence({ measure }: { measure: Measure }): ReactElement {
  const run = useRun();
  const { rule, formerSentence } = measure;
  return (
    <>
      <Text variant="heading" weight="medium">
        {rule.sentence}
      </Text>
      {rule.amount && <YearAmount preset={rule.amount} />}
      {[...groupBy(rule.sources, ({ readOn }) => readOn)].map(([readOn, sources]) => (
        <Text key={readOn} variant="small" ink="muted">
          {`${sources.map(({ name }) => name).join('; ')}\nSource read ${formatDate(readOn)}`}
        </Text>
      ))}
      {formerSentence !== null && (
        <Notice
          tone="warning"
          title="This rule has changed"
          message={`It used to say: “${formerSentence}” Check that your own words and reminder still fit.`}
          actions={[
            {
              label: 'I have read it',
              spoken: `I have read it, ${rule.title}`,
              onPress: () => run(acceptNewSentence, rule.id),
            },
          ]}
        />
      )}
    </>
  );
}
