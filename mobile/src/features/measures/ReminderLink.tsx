import { nextTurn, reminderWording, type Measure } from '@wagelight/core/measures/measure';
import type { Turn } from '@wagelight/core/measures/schedule';
import { formatDay } from '@wagelight/core/time/format';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLiveWords } from '../../store/useLive';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

function summarize(measure: Measure, next: Turn | null): string {
  if (!next && measure.level === 0) return 'Set a reminder';
  const wording = reminderWording(measure);
  const when = next ? formatDay(next.day) : 'Off';
  return `${when} · ${wording === null ? 'no reminder needed' : `“${wording}”`}`;
}

/** The next reminder in brief. It opens the rule's page. */
export function ReminderLink({ measure }: { measure: Measure }): ReactElement {
  const navigation = useAppNavigation();
  const next = useLiveWords(at => nextTurn(measure, at));
  const summary = summarize(measure, next);

  return (
    <Tappable
      aria-label={`${summary}, reminder settings for ${measure.rule.title}`}
      onPress={() => navigation.navigate('Rule', { ruleId: measure.rule.id })}
      style={styles.link}
    >
      <Icon icon={next ? BellRing : Bell} size="small" ink="primary" />
      <Text variant="small" weight="bold" ink="primary" numberOfLines={2} grow>
        {summary}
      </Text>
      <Icon icon={ChevronRight} size="small" ink="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
});
