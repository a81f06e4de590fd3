import type { Sitting } from '@wagelight/core/work/sitting';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { RecentUndo } from '../sitting/UndoButton';

/** For a tap that was forgotten. */
export function Corrections({ sitting }: { sitting: Sitting }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Row wrap centered style={styles.links}>
        <Button
          label="I started earlier"
          fill="none"
          onPress={() => navigation.navigate('SittingTimes', { sitting })}
        />
        <Button
          label="I stopped earlier"
          fill="none"
          onPress={() => navigation.navigate('StopAt', { sitting })}
        />
        <Button
          label="Edit"
          spoken="Edit this sitting"
          fill="none"
          onPress={() => navigation.navigate('Sitting', { sittingId: sitting.id })}
        />
      </Row>
      <RecentUndo />
    </>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
});
