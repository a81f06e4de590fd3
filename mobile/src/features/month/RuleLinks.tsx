import { findRule } from '@wagelight/content/rules/rules';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

interface RuleLinksProps {
  title: string;
  note?: string;
  ids: string[];
}

export function RuleLinks({ ids, ...section }: RuleLinksProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section {...section}>
      <RowCard>
        {ids
          .flatMap(id => findRule(id) ?? [])
          .map(rule => (
            <LinkRow
              key={rule.id}
              icon={BookOpen}
              title={rule.title}
              onPress={() => navigation.navigate('Rule', { ruleId: rule.id })}
            />
          ))}
      </RowCard>
    </Section>
  );
}
