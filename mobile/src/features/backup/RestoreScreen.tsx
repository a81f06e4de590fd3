import { usePreventRemove } from '@react-navigation/native';
import { describeContents, type RowCounts } from '@wagelight/core/copies/contents';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Placeholder } from '../../ui/Placeholder';
import type { PressHandler } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { AnyAlertTrouble } from '../settings/NotificationTrouble';
import { ChooseCopy } from './ChooseCopy';
import { useRestore } from './useRestore';

function Restoring({ percent }: { percent: number }): ReactElement {
  const styles = useStyles();
  // Other screens would show, and could save, figures from the record that is going.
  usePreventRemove(true, () => undefined);
  return (
    <Body>
      <Column gap="lg" centered grow style={styles.progress}>
        <IconTile icon={CloudDownload} size="large" />
        <Text variant="heading" role="heading" centered>
          Restoring your record
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label="Restoring"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Text ink="muted" centered>
          {percent}% done. Keep Wagelight open.
        </Text>
      </Column>
    </Body>
  );
}

function Restored({ counts, onUndo }: { counts: RowCounts; onUndo: PressHandler }): ReactElement {
  const navigation = useAppNavigation();
  const { data: running } = useRecordQuery(readRunningSitting);
  const finish = (): void => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  return (
    <Page
      title="Restore"
      footer={
        <>
          <Button label="Done" onPress={finish} />
          <Button label="Undo restore" fill="outline" onPress={onUndo} />
        </>
      }
    >
      <Placeholder
        icon={CircleCheck}
        title="Your record is back"
        message={`It has ${describeContents(counts)}.`}
      />
      <AnyAlertTrouble />
      {running && (
        <Notice
          tone="warning"
          title="The clock is running"
          message="It was running when this copy was saved, and has counted on since. On the Timer, you can stop it at the time you really finished."
        />
      )}
    </Page>
  );
}

export function RestoreScreen(): ReactElement {
  const [step, restore] = useRestore();
  if (step.name === 'restoring') return <Restoring percent={step.percent} />;
  if (step.name === 'restored') return <Restored counts={step.counts} onUndo={step.undo} />;
  return <ChooseCopy problem={step.problem} onRestore={restore} />;
}

const useStyles = themedStyles(colors => ({
  progress: { justifyContent: 'center', padding: SPACE.xl },
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.track },
  fill: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.primary.solid },
}));
