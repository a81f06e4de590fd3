import { missedDay, type Measure } from '@wagelight/core/measures/measure';
import { actionOf } from '@wagelight/core/measures/rule';
import { formatDate, formatDay } from '@wagelight/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveWords } from '../../store/useLive';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { DoneButton, type DoneButtonProps } from './DoneButton';

function Standing({ measure }: { measure: Measure }): ReactElement | null {
  const missed = useLiveWords(at => missedDay(measure, at));
  if (missed !== null) {
    return (
      <Text variant="small" ink="warning">
        Not marked done for {formatDay(missed)}
      </Text>
    );
  }
  if (measure.lastDoneOn === null) return null;
  return (
    <Text variant="small" ink="muted">
      Last done {formatDate(measure.lastDoneOn)}
    </Text>
  );
}

/** What a rule asks for and how that stands, beside "I did this". */
export function ActionRow({ measure, fill }: DoneButtonProps): ReactElement {
  return (
    <Row wrap>
      <Column style={styles.words}>
        <Text variant="small" weight="bold">
          {actionOf(measure.rule).label}
        </Text>
        <Standing measure={measure} />
      </Column>
      <DoneButton measure={measure} fill={fill} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: '50%' },
});
