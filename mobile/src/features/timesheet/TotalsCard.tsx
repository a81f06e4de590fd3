import { formatHundredths, formatMinutes, speakDuration } from '@wagelight/core/time/format';
import type { Timesheet } from '@wagelight/core/work/timesheet';
import { hoursColumns } from '@wagelight/documents/timesheet/wording';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { FactLine } from '../../ui/FactLine';
import { perHour } from '../clients/rateWords';
import { FigureLine } from './FigureLine';

export function TotalsCard({ sheet }: { sheet: Timesheet }): ReactElement {
  const tasks = sheet.days.flatMap(day => day.sittings.flatMap(sitting => sitting.tasks));
  const ratesOf = (kind: 'rate' | 'overtimeRate', label: string): ReactElement[] =>
    [...new Set(tasks.flatMap(task => task[kind] ?? []))].map(rate => (
      <FactLine key={rate} variant="small" label={label} value={perHour(rate)} />
    ));

  return (
    <Card>
      <FigureLine title="Total" figures={sheet.figures} weight="bold" />
      {hoursColumns(sheet).map(({ figure, label }) => (
        <FactLine
          key={figure}
          variant="small"
          spokenValue={speakDuration(sheet.figures[figure].minutes * 60)}
          label={label}
          value={`${formatHundredths(sheet.figures[figure].hundredths)} (${formatMinutes(sheet.figures[figure].minutes)})`}
        />
      ))}
      {ratesOf('rate', 'Rate')}
      {ratesOf('overtimeRate', 'Overtime rate')}
    </Card>
  );
}
