import { dayOfMonth, weekdayOf } from '@wagelight/core/time/calendar';
import { monthName, weekdayName } from '@wagelight/core/time/format';
import { readToday } from '@wagelight/record/today/readToday';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useToday } from '../../store/liveClock';
import { Loaded } from '../../ui/Loaded';
import { TabPage } from '../../ui/TabPage';
import { CopyBanner } from '../backup/CopyBanner';
import { RestoreOffer } from '../backup/RestoreOffer';
import { NoClients } from '../clients/NoClients';
import { MissedReminders } from '../measures/MissedReminders';
import { OvertimeOffer } from '../payRules/OvertimeOffer';
import { StillWorking } from '../sitting/StillWorking';
import { TodaySittings } from '../sitting/TodaySittings';
import { QuickClock } from './QuickClock';
import { Sentence } from './Sentence';
import { SevenDays } from './SevenDays';
import { TodayTiles } from './TodayTiles';
import { Welcome } from './Welcome';

export function TodayScreen(): ReactElement {
  const day = useToday();
  const query = useRecordQuery(readToday, day);
  return (
    <TabPage
      eyebrow={`${weekdayName(weekdayOf(day))}, ${monthName(day)} ${dayOfMonth(day)}`}
      title="Today"
      showsMoney={query.data?.hasSittings}
    >
      <Loaded query={query}>
        {today => (
          <>
            <Sentence today={today} />
            <StillWorking />
            {today.clock && <QuickClock clock={today.clock} />}
            {!today.clock && (today.hasSittings ? <NoClients /> : <Welcome />)}
            <OvertimeOffer work={today.work} />
            <MissedReminders />
            <RestoreOffer />
            <CopyBanner />
            {today.hasSittings && (
              <>
                <TodayTiles today={today} />
                <SevenDays today={today} />
              </>
            )}
            {(today.hasSittings || today.clock) && <TodaySittings />}
          </>
        )}
      </Loaded>
    </TabPage>
  );
}
