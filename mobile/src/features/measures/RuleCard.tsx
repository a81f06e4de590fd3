import { RULE_GROUPS } from '@wagelight/content/rules/groups';
import type { Measure } from '@wagelight/core/measures/measure';
import { SPACE } from '@wagelight/theme/metrics';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ActionRow } from './ActionRow';
import { OwnWordsField } from './OwnWordsField';
import { ReminderLink } from './ReminderLink';
import { RuleSentence } from './RuleSentence';
import { SkipOffer } from './SkipOffer';

interface RuleCardProps {
  measure: Measure;
  /** Puts the group's heading above the card. */
  opensGroup: boolean;
}

/** An unchanged measure keeps its identity between reads, so typing redraws only its own card. */
export const RuleCard = memo(function RuleCard({
  measure,
  opensGroup,
}: RuleCardProps): ReactElement {
  const { rule } = measure;
  const isOn = measure.onSince !== null;
  const group = opensGroup ? RULE_GROUPS.find(({ id }) => id === rule.group) : undefined;
  return (
    <Column gap="md">
      {group && (
        <Column style={styles.group}>
          <Text weight="bold" role="heading">
            {group.title}
          </Text>
          <Text variant="small" ink="muted">
            {group.about}
          </Text>
        </Column>
      )}
      <Card testID={`rule-${rule.id}`}>
        <Text variant="label" ink={rule.group === 'fasting' ? 'info' : 'primary'} role="heading">
          {rule.title}
        </Text>
        <RuleSentence measure={measure} />
        <OwnWordsField measure={measure} aria-label={`In your words, ${rule.title}`} />
        {(rule.action !== undefined || isOn) && <ActionRow measure={measure} fill="tinted" />}
        <ReminderLink measure={measure} />
        {isOn && <SkipOffer measure={measure} />}
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
