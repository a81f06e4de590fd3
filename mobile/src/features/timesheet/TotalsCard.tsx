import { formatHundredths, formatMinutes } from '@wagelight/core/time/format';
import type { Timesheet } from '@wagelight/core/work/timesheet';
import { hoursColumns } from '@wagelight/documents/timesheet/wording';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { perHour } from '../clients/rateWords';
import { FigureLine } from './FigureLine';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row wrap accessible>
      <Text variant="small" ink="muted" grow>
        {label}
      </Text>
      <Text variant="small" figures>
        {value}
      </Text>
    </Row>
  );
}

export function TotalsCard({ sheet }: { sheet: Timesheet }): ReactElement {
  const tasks = sheet.days.flatMap(day => day.sittings.flatMap(sitting => sitting.tasks));
  const ratesOf = (kind: 'rate' | 'overtimeRate', label: string): ReactElement[] =>
    [...new Set(tasks.flatMap(task => task[kind] ?? []))].map(rate => (
      <Fact key={rate} label={label} value={perHour(rate)} />
    ));

  return (
    <Card>
      <FigureLine title="Total" figures={sheet.figures} weight="bold" />
      {hoursColumns(sheet).map(({ figure, label }) => (
        <Fact
          key={figure}
          label={label}
          value={`${formatHundredths(sheet.figures[figure].hundredths)} (${formatMinutes(sheet.figures[figure].minutes)})`}
        />
      ))}
      {ratesOf('rate', 'Rate')}
      {ratesOf('overtimeRate', 'Overtime rate')}
    </Card>
  );
}
