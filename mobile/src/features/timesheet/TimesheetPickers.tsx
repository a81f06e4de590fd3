import { formatRange } from '@wagelight/core/time/format';
import { stepPeriod } from '@wagelight/core/work/period';
import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFlag } from '../../store/flags';
import { RowCard } from '../../ui/Card';
import { LinkRow, SwitchRow } from '../../ui/ListRow';
import { Stepper } from '../../ui/Stepper';
import { usePeriod, useTimesheetChoice } from './choice';
import { showRatesFlag } from './flags';

export function TimesheetPickers({
  source: { client, work },
}: {
  source: TimesheetSource;
}): ReactElement {
  const navigation = useAppNavigation();
  const period = usePeriod();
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
        unit={period.unit}
        onStep={direction => useTimesheetChoice.setState({ period: stepPeriod(period, direction) })}
        onPressTitle={() =>
          navigation.navigate('TimesheetPeriod', {
            range: work.range,
            weekStartsOn: client.weekStartsOn,
          })
        }
      />
      <SwitchRow title="Show rates" isOn={withRates} onChange={setWithRates} />
    </RowCard>
  );
}
