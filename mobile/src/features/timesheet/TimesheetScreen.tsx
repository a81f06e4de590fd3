import { buildTimesheet, type TimesheetSource } from '@wagelight/core/work/timesheet';
import { needsZones } from '@wagelight/documents/timesheet/wording';
import { readChosenTimesheet } from '@wagelight/record/work/readChosenTimesheet';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useFlag } from '../../store/flags';
import { useToday } from '../../store/liveClock';
import { useLiveWords } from '../../store/useLive';
import { CONTENT_STYLE } from '../../ui/Body';
import { Loaded } from '../../ui/Loaded';
import { Placeholder } from '../../ui/Placeholder';
import { TabPage } from '../../ui/TabPage';
import { NoClients } from '../clients/NoClients';
import { AddTimeButton } from './AddTimeButton';
import { useTimesheetChoice } from './choice';
import { DayCard } from './DayCard';
import { ExportBar } from './ExportBar';
import { showRatesFlag } from './flags';
import { TimesheetPickers } from './TimesheetPickers';

const EMPTY = (
  <Placeholder
    icon={CalendarDays}
    title="No time in this week"
    message="Start the clock, or choose another week or client."
  />
);

function Days({ source, header }: { source: TimesheetSource; header: ReactElement }): ReactElement {
  const [withRates] = useFlag(showRatesFlag);
  const { days, withZones } = useLiveWords(at => {
    const sheet = buildTimesheet(source, at.now, { withRates });
    return { days: sheet.days, withZones: needsZones(sheet, at) };
  });
  return (
    <FlatList
      data={days}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => <DayCard day={item} withZones={withZones} />}
      ListHeaderComponent={header}
      ListEmptyComponent={EMPTY}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

export function TimesheetScreen(): ReactElement {
  const choice = useTimesheetChoice();
  const today = useToday();
  const query = useRecordQuery(readChosenTimesheet, choice.clientId, choice.day ?? today);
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
            <Days source={source} header={<TimesheetPickers source={source} />} />
          ) : (
            <NoClients />
          )
        }
      </Loaded>
    </TabPage>
  );
}
