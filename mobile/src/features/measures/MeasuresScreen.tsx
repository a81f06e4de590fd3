import { RULE_GROUPS } from '@wagelight/content/rules/groups';
import type { RuleGroupId } from '@wagelight/core/measures/rule';
import { readMeasures } from '@wagelight/record/measures/readMeasures';
import { useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRecordQuery } from '../../data/useRecordQuery';
import { CardList } from '../../ui/CardList';
import { Chips } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { NotLoaded } from '../../ui/Loaded';
import { TabPage } from '../../ui/TabPage';
import { NotificationTrouble } from '../settings/NotificationTrouble';
import { MissedReminders } from './MissedReminders';
import { NotAdvice } from './NotAdvice';
import { RuleCard } from './RuleCard';

const GROUPS = [
  { value: null, label: 'All' },
  ...RULE_GROUPS.map(({ id, label }) => ({ value: id, label })),
];

/** Leaves a card's reminder line on view between its field and the keyboard. */
const KEYBOARD_CLEARANCE = 96;
/** In screens. Cards are added a few at a time, and then stay, so that a field keeps its text. */
const KEEP_ALL = 101;

function keyboardAwareScroller(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

export function MeasuresScreen(): ReactElement {
  const query = useRecordQuery(readMeasures);
  const [groupId, setGroupId] = useState<RuleGroupId | null>(null);
  const measures = query.isSuccess ? query.data : [];
  const shown = measures.filter(({ rule }) => groupId === null || rule.group === groupId);

  return (
    <TabPage eyebrow="One rule at a time" title="Measures" isList>
      <CardList
        data={shown}
        keyExtractor={({ rule }) => rule.id}
        renderItem={({ item, index }) => (
          <RuleCard measure={item} opensGroup={item.rule.group !== shown[index - 1]?.rule.group} />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <Chips label="Rules to show" options={GROUPS} value={groupId} onChange={setGroupId} />
            {measures.some(({ onSince }) => onSince !== null) && <NotificationTrouble isAlertOn />}
            <MissedReminders />
          </Column>
        }
        ListEmptyComponent={<NotLoaded query={query} />}
        ListFooterComponent={NotAdvice}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={KEEP_ALL}
        renderScrollComponent={keyboardAwareScroller}
      />
    </TabPage>
  );
}
