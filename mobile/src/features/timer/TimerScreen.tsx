import { isSameName } from '@wagelight/core/text';
import { rateOn } from '@wagelight/core/work/client';
import { sittingRate } from '@wagelight/core/work/sittingRate';
import { readClock, type Clock } from '@wagelight/record/work/readClock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { chooseClient, useTimerChoice } from '../../store/timerChoice';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { TabPage } from '../../ui/TabPage';
import { NoClients } from '../clients/NoClients';
import { perHour } from '../clients/rateWords';
import { TimerThreshold } from '../month/TimerThreshold';
import { StillWorking } from '../sitting/StillWorking';
import { ClockFace } from './ClockFace';
import { Corrections } from './Corrections';
import { OpenNotes } from './OpenNotes';
import { TaskChips } from './TaskChips';
import { TimerControls } from './TimerControls';

function withChosenTask(clock: Clock, chosen: string | null): Clock {
  if (clock.running || chosen === null) return clock;
  return {
    ...clock,
    taskName: clock.taskNames.find(name => isSameName(name, chosen)) ?? clock.taskName,
  };
}

function TimerBody({ clock }: { clock: Clock }): ReactElement {
  const { client, running, busyWith } = clock;
  const navigation = useAppNavigation();
  const today = useToday();
  const sitting = running?.sitting;
  const hourly = sitting ? sittingRate(client, sitting) : rateOn(client, today);

  return (
    <>
      <RowCard>
        <LinkRow
          title={client.name}
          aside={perHour(hourly)}
          trailingIcon={ChevronDown}
          spokenAction="choose a client"
          onPress={() => navigation.navigate('TimerClient', { chosenId: client.id })}
        />
      </RowCard>
      {busyWith && (
        <Notice
          tone="primary"
          message={`The clock is still running for ${busyWith.name}.`}
          actions={[{ label: 'Show that clock', onPress: () => chooseClient(null) }]}
        />
      )}
      <StillWorking />
      <ClockFace running={running} />
      <TaskChips clock={clock} />
      {sitting && <OpenNotes sitting={sitting} />}
      <TimerThreshold client={client} />
      {sitting && <Corrections sitting={sitting} />}
    </>
  );
}

export function TimerScreen(): ReactElement {
  const choice = useTimerChoice();
  const query = useRecordQuery(readClock, choice.clientId);
  const clock = query.data && withChosenTask(query.data, choice.taskName);

  return (
    <TabPage
      eyebrow={(clock?.running ?? clock?.busyWith) ? 'On the clock' : 'Off the clock'}
      title="Timer"
      showsMoney={Boolean(clock)}
      footer={clock && <TimerControls clock={clock} />}
    >
      <Loaded query={query}>{() => (clock ? <TimerBody clock={clock} /> : <NoClients />)}</Loaded>
    </TabPage>
  );
}
