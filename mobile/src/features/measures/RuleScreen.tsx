import { findRule } from '@wagelight/content/rules/rules';
import { readRuleDetails, type RuleDetails } from '@wagelight/record/measures/readRuleDetails';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Placeholder } from '../../ui/Placeholder';
import { ActionRow } from './ActionRow';
import { DoneList } from './DoneList';
import { FadingSection } from './FadingSection';
import { MissedReminders } from './MissedReminders';
import { NotAdvice } from './NotAdvice';
import { OwnWordsField } from './OwnWordsField';
import { ReminderSection } from './ReminderSection';
import { RuleSentence } from './RuleSentence';

function UnknownRule(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Placeholder
      icon={BookOpen}
      title="That rule is not here"
      message="The link may be from another version of Wagelight. Nothing in your record has changed."
      action={{
        label: 'See all rules',
        fill: 'tinted',
        onPress: () => navigation.popTo('Tabs', { screen: 'Measures' }),
      }}
    />
  );
}

function Details({ measure, completions }: RuleDetails): ReactElement {
  return (
    <>
      <MissedReminders ruleId={measure.rule.id} />
      <Card>
        <RuleSentence measure={measure} />
        <OwnWordsField measure={measure} hint="Saved as you type. Reminders quote these words." />
      </Card>
      <ReminderSection measure={measure} />
      <FadingSection measure={measure} />
      {completions.length > 0 && <DoneList completions={completions} />}
      <NotAdvice />
    </>
  );
}

function RulePage({ ruleId }: { ruleId: string }): ReactElement {
  const query = useRecordQuery(readRuleDetails, ruleId);
  const measure = query.data?.measure;
  return (
    <Page
      title={findRule(ruleId)?.title ?? 'Rule'}
      footer={measure && <ActionRow measure={measure} />}
    >
      <Loaded query={query}>
        {details => (details ? <Details {...details} /> : <UnknownRule />)}
      </Loaded>
    </Page>
  );
}

/** A link can change the id while the page is open. The key keeps one rule's typing from another. */
export function RuleScreen({ route }: ScreenProps<'Rule'>): ReactElement {
  return <RulePage key={route.params.ruleId} ruleId={route.params.ruleId} />;
}
