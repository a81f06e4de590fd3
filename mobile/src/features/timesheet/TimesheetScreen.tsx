import { buildTimesheet, type TimesheetSource } from '@wagelight/core/work/timesheet';
import { needsZones } from '@wagelight/documents/timesheet/wording';
import { readChosenTimesheet } from '@wagelight/record/work/readChosenTimesheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useFlag } from '../../store/flags';
import { useLiveWords } from '../../store/useLive';
import { CONTENT_STYLE } from '../../ui/Body';
import { Column } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Placeholder } from '../../ui/Placeholder';
import { TabPage } from '../../ui/TabPage';
import { NoClients } from '../clients/NoClients';
import { OvertimeOffer } from '../payRules/OvertimeOffer';
import { AddTimeButton } from './AddTimeButton';
import { usePeriod, useTimesheetChoice } from './choice';
import { DayCard } from './DayCard';
import { ExportBar } from './ExportBar';
import { showRatesFlag } from './flags';
import { TimesheetPickers } from './TimesheetPickers';
import { TotalsCard } from './TotalsCard';

const EMPTY = (
  <Placeholder
    icon={CalendarDays}
    title="No time on these dates"
    message="Start the clock, add time with the plus button, or choose other dates."
  />
);

function Days({ source, header }: { source: TimesheetSource; header: ReactElement }): ReactElement {
  const [withRates] = useFlag(showRatesFlag);
  const { sheet, withZones } = useLiveWords(at => {
    const built = buildTimesheet(source, at.now, { withRates });
    return { sheet: built, withZones: needsZones(built, at) };
  });
  return (
    <FlatList
      data={sheet.days}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => <DayCard day={item} withZones={withZones} />}
      ListHeaderComponent={header}
      ListFooterComponent={sheet.days.length > 0 ? <TotalsCard sheet={sheet} /> : null}
      ListEmptyComponent={EMPTY}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

export function TimesheetScreen(): ReactElement {
  const choice = useTimesheetChoice();
  const query = useRecordQuery(readChosenTimesheet, choice.clientId, usePeriod());
  const source = query.isSuccess ? query.data : null;

  return (
    <TabPage
      eyebrow="By client and week"
      title="Timesheet"
      action={source && <AddTimeButton source={source} />}
      showsMoney={source !== null}
      isList={source !== null}
      footer={source && <ExportBar source={source} />}
    >
      <Loaded query={query}>
        {() =>
          source ? (
            <Days
              source={source}
              header={
                <Column gap="md">
                  <TimesheetPickers source={source} />
                  <OvertimeOffer work={source.work} />
                </Column>
              }
            />
          ) : (
            <NoClients />
          )
        }
      </Loaded>
    </TabPage>
  );
}
