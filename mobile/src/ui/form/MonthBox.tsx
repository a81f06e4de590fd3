import {
  addMonths,
  monthField,
  monthsThrough,
  yearOf,
  type Month,
} from '@wagelight/core/time/calendar';
import { formatMonth, monthName } from '@wagelight/core/time/format';
import { RADIUS, SPACE } from '@wagelight/theme/metrics';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { RowCard } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Stepper } from '../Stepper';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Field } from './Field';
import type { BoxProps } from './WhenBoxes';

type Choice = Pick<BoxProps<Month>, 'value' | 'onChange'>;

function YearOfMonths({ value, onChange }: Choice): ReactElement {
  const styles = useStyles();
  const [year, setYear] = useState(yearOf(value));
  const stepTo = (next: number): { disabled: boolean; onPress: () => void } => ({
    disabled: !monthField.safeParse(`${next}-01`).success,
    onPress: () => setYear(next),
  });
  return (
    <Column style={styles.year}>
      <Row centered gap="lg">
        <IconButton icon={ChevronsLeft} label="Previous year" {...stepTo(year - 1)} />
        <Text weight="bold" figures>
          {year}
        </Text>
        <IconButton icon={ChevronsRight} label="Next year" {...stepTo(year + 1)} />
      </Row>
      <Row wrap gap="xxs" role="radiogroup" aria-label={`Months of ${year}`}>
        {monthsThrough(`${year}-01`, `${year}-12`).map(month => (
          <Tappable
            key={month}
            role="radio"
            aria-checked={month === value}
            aria-label={formatMonth(month)}
            onPress={() => onChange(month)}
            style={[styles.month, month === value && styles.chosen]}
          >
            <Text weight="bold" centered style={month === value && styles.chosenText}>
              {monthName(month).slice(0, 3)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

/** Arrows step by one month, and the title unfolds a whole year. `unit` names it for VoiceOver. */
export function MonthPicker({
  value,
  onChange,
  unit = 'month',
}: Choice & { unit?: string }): ReactElement {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const choose = (month: Month): void => {
    setIsUnfolded(false);
    if (monthField.safeParse(month).success) onChange(month);
  };
  return (
    <RowCard>
      <Stepper
        title={formatMonth(value)}
        unit={unit}
        onStep={direction => choose(addMonths(value, direction))}
        onPressTitle={() => setIsUnfolded(!isUnfolded)}
      />
      {isUnfolded && <YearOfMonths value={value} onChange={choose} />}
    </RowCard>
  );
}

/** Label it with a noun: "First month" has the arrows "Previous first month" and "Next first month". */
export function MonthBox({ value, onChange, ...words }: BoxProps<Month>): ReactElement {
  return (
    <Field {...words}>
      <MonthPicker value={value} onChange={onChange} unit={words.label.toLowerCase()} />
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  year: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  month: { flexGrow: 1, minWidth: '24%', borderRadius: RADIUS.md },
  chosen: { backgroundColor: colors.primary.solid },
  chosenText: { color: colors.primary.onSolid },
}));
