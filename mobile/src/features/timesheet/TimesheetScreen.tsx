import type { TimesheetSource } from '@wagelight/core/work/timesheet';
import { needsZones } from '@wagelight/documents/timesheet/wording';
import { readChosenTimesheet } from '@wagelight/record/work/readChosenTimesheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useZone } from '../../store/liveClock';
import { CardList } from '../../ui/CardList';
import { Column } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Placeholder } from '../../ui/Placeholder';
import { TabPage } from '../../ui/TabPage';
import { CopyTrouble } from '../backup/CopyTrouble';
import { NoClients } from '../clients/NoClients';
import { OvertimeOffer } from '../payRules/OvertimeOffer';
import { AddNameCard } from '../settings/AddNameCard';
import { RecentUndo } from '../sitting/UndoButton';
import { AddTimeButton } from './AddTimeButton';
import { usePeriod, useTimesheetChoice } from './choice';
import { DayCard } from './DayCard';
import { ExportBar } from './ExportBar';
import { TimesheetPickers } from './TimesheetPickers';
import { TotalsCard } from './TotalsCard';
import { useTimesheet } from './useTimesheet';

const EMPTY = (
  <Placeholder
    icon={CalendarDays}
    title="No time on these dates"
    message="Start the clock, add time with the plus button, or choose other dates."
  />
);

function Days({ source, header }: { source: TimesheetSource; header: ReactElement }): ReactElement {
  const sheet = useTimesheet(source);
  const withZones = needsZones(sheet, useZone());
  return (
    <CardList
      data={sheet.days}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => <DayCard day={item} withZones={withZones} />}
      ListHeaderComponent={header}
      ListFooterComponent={
        sheet.days.length > 0 ? (
          <Column gap="md">
            <TotalsCard sheet={sheet} />
            {sheet.workerName === '' && <AddNameCard document="timesheet" />}
          </Column>
        ) : null
      }
      ListEmptyComponent={EMPTY}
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
                  <CopyTrouble />
                  <RecentUndo editsOnly />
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
