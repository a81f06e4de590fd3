import { MOST_DATES } from '@wagelight/core/measures/schedule';
import { addDays, type Day } from '@wagelight/core/time/calendar';
import { formatDay } from '@wagelight/core/time/format';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { DayBox, type BoxProps } from '../../ui/form/WhenBoxes';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function DatesBox({ value: dates, onChange, hint, error }: BoxProps<Day[]>): ReactElement {
  const last = dates[dates.length - 1];
  return (
    <Column gap="sm">
      <Text variant="small" ink={error === undefined ? 'muted' : 'danger'}>
        {error ?? hint}
      </Text>
      {dates.map((date, index) => (
        <Row key={index} style={styles.date}>
          <DayBox
            label={`Date ${index + 1}`}
            value={date}
            onChange={picked =>
              onChange(dates.map((each, place) => (place === index ? picked : each)))
            }
          />
          {dates.length > 1 && (
            <IconButton
              icon={X}
              label={`Remove ${formatDay(date)}`}
              onPress={() => onChange(dates.filter((_, place) => place !== index))}
            />
          )}
        </Row>
      ))}
      {last !== undefined && dates.length < MOST_DATES && (
        <Row>
          <Chip
            label="Add a date"
            icon={Plus}
            onPress={() => onChange([...dates, addDays(last, 1)])}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: 'flex-end' },
});
