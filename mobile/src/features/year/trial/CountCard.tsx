import { count } from '@wagelight/core/text';
import { yearOf, type Month } from '@wagelight/core/time/calendar';
import { formatMonth, monthName } from '@wagelight/core/time/format';
import type { Ledger } from '@wagelight/core/trial/ledger';
import { TRIAL_MONTHS } from '@wagelight/core/trial/window';
import { countWords } from '@wagelight/core/trial/words';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { themedStyles } from '../../../ui/theme';

function Slot({ place, month }: { place: number; month: Month | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slot, month !== undefined && styles.used]}>
      {month === undefined ? (
        <Text variant="small" ink="muted" centered>
          {place}
        </Text>
      ) : (
        <Text variant="small" weight="bold" ink="warning" centered>
          {monthName(month).slice(0, 3)} {yearOf(month)}
        </Text>
      )}
    </View>
  );
}

export function CountCard({ ledger }: { ledger: Ledger }): ReactElement {
  const { used, toCheck, ninth, isNineInDoubt } = ledger;
  return (
    <Card>
      <Column
        gap="sm"
        accessible
        role="group"
        aria-label={[`Trial months: ${countWords(ledger)}`, ...used.map(formatMonth)].join('. ')}
      >
        <Text variant="label" ink="muted">
          Months that may count
        </Text>
        <Text variant="figure" figures>
          {used.length} of {TRIAL_MONTHS}
        </Text>
        <Row wrap gap="xs">
          {Array.from({ length: TRIAL_MONTHS }, (_, index) => (
            <Slot key={index} place={index + 1} month={used[index]} />
          ))}
        </Row>
      </Column>
      {ninth === null && toCheck > 0 && (
        <Text variant="small" weight="bold" ink="warning">
          {count(toCheck, 'more month')} to check below.
        </Text>
      )}
      {(isNineInDoubt || (ninth !== null && toCheck > 0)) && (
        <Text variant="small" weight="bold" ink="warning">
          If the months marked “Check” count too, your trial may{' '}
          {ninth === null ? 'already be over' : 'have ended sooner'}.
        </Text>
      )}
      <Text variant="small" ink="muted">
        The trial ends once nine months count within any 60. Only Social Security decides which do.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  slot: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.track,
  },
  used: { backgroundColor: colors.warning.tint },
}));
