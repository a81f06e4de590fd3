import { nextTurn, reminderWording, type Measure } from '@wagelight/core/measures/measure';
import { actionOf } from '@wagelight/core/measures/rule';
import { describeSchedule } from '@wagelight/core/measures/scheduleWords';
import { formatTime, formatWeekdayAndDay } from '@wagelight/core/time/format';
import { switchReminder } from '@wagelight/record/measures/reminders';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAskToNotify } from '../../store/notificationStatus';
import { useHourStyle } from '../../store/preferences';
import { useLiveWords } from '../../store/useLive';
import { Card, RowCard } from '../../ui/Card';
import { InfoRow, LinkRow, SwitchRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { NotificationTrouble } from '../settings/NotificationTrouble';
import { SkipOffer } from './SkipOffer';

function Preview({ measure }: { measure: Measure }): ReactElement {
  const wording = reminderWording(measure);
  const when = useLiveWords(at => {
    const next = nextTurn(measure, at);
    return (
      next && `${formatWeekdayAndDay(next.day)} at ${formatTime(next.at, at.zone, at.hourStyle)}`
    );
  });

  if (wording === null) {
    return (
      <Card label="No reminder needed">
        <Text>
          {when === null
            ? 'You have been doing this on your own. Turning the reminder on starts it over.'
            : `You have been doing this on your own, so nothing is sent. It is next due ${when}.`}
        </Text>
      </Card>
    );
  }
  return (
    <Card label={when === null ? 'Turned on, it will read' : 'Your next reminder will read'}>
      <Text variant="heading" testID="reminder-wording">
        {wording}
      </Text>
      <Text variant="small" ink="muted">
        {`${when === null ? '' : `${when}. `}These words can show on your Lock Screen.`}
      </Text>
    </Card>
  );
}

export function ReminderSection({ measure }: { measure: Measure }): ReactElement {
  const navigation = useAppNavigation();
  const run = useRun();
  const askToNotify = useAskToNotify();
  const { rule, schedule } = measure;
  const isOn = measure.onSince !== null;
  const when = {
    icon: CalendarClock,
    title: 'When',
    hint: describeSchedule(schedule, useHourStyle()),
  };

  const switchTo = async (isWanted: boolean): Promise<void> => {
    await run(switchReminder, { ruleId: rule.id, isOn: isWanted });
    if (isWanted) await askToNotify();
  };

  return (
    <Section title="Reminder">
      <RowCard>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          hint={actionOf(rule).label}
          isOn={isOn}
          onChange={switchTo}
        />
        {isOn ? (
          <LinkRow
            {...when}
            onPress={() => navigation.navigate('ReminderSchedule', { ruleId: rule.id, schedule })}
          />
        ) : (
          <InfoRow {...when} />
        )}
      </RowCard>
      {isOn && <NotificationTrouble isAlertOn />}
      <Preview measure={measure} />
      <SkipOffer measure={measure} />
    </Section>
  );
}
