import { inWords } from '@wagelight/core/copies/contents';
import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { monthField, yearOf } from '@wagelight/core/time/calendar';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import { yearFigures, type YearSource } from '@wagelight/core/year/figures';
import { readYear } from '@wagelight/record/year/readYear';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/liveClock';
import { useLive } from '../../store/useLive';
import { RowCard } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { Segments } from '../../ui/Segments';
import { StatTile, StatTiles } from '../../ui/StatTile';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { MissingFigure } from '../month/MissingFigure';
import { MonthBar } from './MonthBar';

const YEARS_BACK = [4, 3, 2, 1, 0];

function YearPicker({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactElement {
  const thisYear = yearOf(useToday());
  const [isUnfolded, setIsUnfolded] = useState(false);
  const recent = YEARS_BACK.map(back => ({ value: thisYear - back, label: `${thisYear - back}` }));
  const choose = (chosen: number): void => {
    setIsUnfolded(false);
    if (monthField.safeParse(`${chosen}-01`).success) onChange(chosen);
  };
  return (
    <>
      <RowCard>
        <Stepper
          title={String(year)}
          unit="year"
          onStep={direction => choose(year + direction)}
          onPressTitle={() => setIsUnfolded(!isUnfolded)}
        />
      </RowCard>
      {isUnfolded && (
        <Segments label="Recent years" options={recent} value={year} onChange={choose} />
      )}
    </>
  );
}

function YearTotals({ source }: { source: YearSource }): ReactElement {
  const { year, work } = source;
  // Only a running clock moves these figures, and a year is much to total each second.
  const now = useLive(time => (work.running ? time : 0));
  const { months, gross, seconds, scale } = useMemo(() => yearFigures(source, now), [source, now]);
  const thresholds = months.flatMap(({ threshold }) => threshold ?? []);
  const amounts = [...new Set(thresholds.map(({ amount }) => formatShortAmount(amount)))];
  const onePerPreset = new Map(thresholds.map(threshold => [threshold.preset, threshold]));
  return (
    <>
      {Array.from(onePerPreset, ([preset, threshold]) => (
        <MissingFigure key={preset} threshold={threshold} year={year} />
      ))}
      <StatTiles>
        <StatTile
          label="Gross"
          icon={Banknote}
          value={formatCents(gross)}
          hint={`estimate for ${year}`}
        />
        <StatTile
          label="Hours"
          icon={Clock}
          value={formatDuration(seconds)}
          hint={`worked in ${year}`}
          spoken={`${speakDuration(seconds)}, worked in ${year}`}
        />
      </StatTiles>
      <Text variant="small" ink="muted">
        {seconds > 0
          ? 'Each bar is pay before deductions for the days you worked.'
          : `No work is recorded in ${year}. The bars fill as you use the Timer.`}
        {amounts.length > 0 && ` The mark is that month’s threshold: ${inWords(amounts)}.`}
      </Text>
      <RowCard>
        {months.map(figures => (
          <MonthBar key={figures.month} figures={figures} scale={scale} />
        ))}
      </RowCard>
    </>
  );
}

export function YearScreen({ route }: ScreenProps<'Year'>): ReactElement {
  const [year, setYear] = useState(route.params.year);
  return (
    <Page title="The year" showsMoney>
      <YearPicker year={year} onChange={setYear} />
      <Loaded query={useRecordQuery(readYear, year)}>
        {source => <YearTotals source={source} />}
      </Loaded>
    </Page>
  );
}
