import { addDays } from '@wagelight/core/time/calendar';
import { formatRange } from '@wagelight/core/time/format';
import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFlag } from '../../store/flags';
import { useToday } from '../../store/liveClock';
import { RowCard } from '../../ui/Card';
import { LinkRow, SwitchRow } from '../../ui/ListRow';
import { Stepper } from '../../ui/Stepper';
import { useTimesheetChoice } from './choice';
import { showRatesFlag } from './flags';

export function TimesheetPickers({
  source: { client, work },
}: {
  source: TimesheetSource;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const [withRates, setWithRates] = useFlag(showRatesFlag);
  return (
    <RowCard>
      <LinkRow
        title={client.name}
        trailingIcon={ChevronDown}
        spokenAction="choose a client"
        onPress={() => navigation.navigate('TimesheetClient', { chosenId: client.id })}
      />
      <Stepper
        title={formatRange(work.range)}
        unit="week"
        onStep={direction =>
          useTimesheetChoice.setState(({ day }) => ({ day: addDays(day ?? today, 7 * direction) }))
        }
        onPressTitle={() => navigation.navigate('TimesheetPeriod', { day: work.range.from })}
      />
      <SwitchRow title="Show rates" isOn={withRates} onChange={setWithRates} />
    </RowCard>
  );
}
