import { PRESETS } from '@wagelight/content/amounts/presets';
import type { PresetId } from '@wagelight/core/month/threshold';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function PresetRules({ preset }: { preset: PresetId }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section
      title="The rules behind it"
      note="Only Social Security decides whether a month counts."
    >
      <RowCard>
        {PRESETS[preset].rules.map(({ ruleId, title }) => (
          <LinkRow
            key={ruleId}
            icon={BookOpen}
            title={title}
            onPress={() => navigation.navigate('Rule', { ruleId })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
