import { activeFast } from '@wagelight/core/fasting/fast';
import { setGoalAlert } from '@wagelight/record/fasting/fasts';
import { readFasting, type Fasting } from '@wagelight/record/fasting/readFasting';
import Bell from 'lucide-react-native/icons/bell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useRun } from '../../data/useRun';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAskToNotify } from '../../store/notificationStatus';
import { useLive } from '../../store/useLive';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { LinkRow, SwitchRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { TabPage } from '../../ui/TabPage';
import { NotificationTrouble } from '../settings/NotificationTrouble';
import { FastControls } from './clock/FastControls';
import { FastFace } from './clock/FastFace';
import { FirstCaution } from './clock/FirstCaution';
import { JournalCard } from './journal/JournalCard';
import { ReadingCard } from './ReadingCard';

function FastBody({ fasting }: { fasting: Fasting }): ReactElement {
  const { latest, isAlertOn } = fasting;
  const navigation = useAppNavigation();
  const run = useRun();
  const askToNotify = useAskToNotify();

  const setAlert = async (isOn: boolean): Promise<void> => {
    await run(setGoalAlert, isOn);
    if (isOn) await askToNotify();
  };

  return (
    <>
      <FirstCaution />
      <FastFace fast={latest} />
      <Row wrap>
        {latest && (
          <Button
            label="Edit fast"
            icon={Pencil}
            fill="outline"
            grow
            onPress={() => navigation.navigate('EditFast', { fast: latest, isLatest: true })}
          />
        )}
        <Button
          label="Coach"
          icon={MessageCircle}
          fill="outline"
          grow
          onPress={() => navigation.navigate('Coach')}
        />
      </Row>
      <ReadingCard />
      <JournalCard entries={fasting.entries} hasDraft={fasting.hasDraft} />
      <RowCard>
        <LinkRow
          icon={Hourglass}
          tone="info"
          title="Past fasts"
          onPress={() => navigation.navigate('PastFasts')}
        />
        <SwitchRow
          icon={Bell}
          tone="info"
          title="Notify me at my goal"
          isOn={isAlertOn}
          onChange={setAlert}
        />
      </RowCard>
      {isAlertOn && <NotificationTrouble isAlertOn />}
    </>
  );
}

export function FastScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useRecordQuery(readFasting);
  const latest = query.data?.latest ?? null;
  const active = useLive(now => activeFast(latest, now));

  return (
    <TabPage
      eyebrow={active ? `${active.goalHours}-hour goal` : 'Not fasting'}
      title="Fast"
      action={
        <IconButton
          icon={HeartPulse}
          label="Health caution"
          outlined
          onPress={() => navigation.navigate('FastCaution')}
        />
      }
      footer={query.isSuccess && <FastControls active={active} lastGoal={latest?.goalHours} />}
    >
      <Loaded query={query}>{fasting => <FastBody fasting={fasting} />}</Loaded>
    </TabPage>
  );
}
