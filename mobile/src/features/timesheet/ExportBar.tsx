import { formatCents } from '@wagelight/core/money/format';
import { formatMinutes } from '@wagelight/core/time/format';
import { buildTimesheet, type TimesheetSource } from '@wagelight/core/work/timesheet';
import { exportTimesheet, type TimesheetFormat } from '@wagelight/documents/timesheet/export';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { thisOccasion } from '../../data/useRun';
import { useSendDocument } from '../../data/useSendDocument';
import { useServices } from '../../services/context';
import { useFlag } from '../../store/flags';
import { Button } from '../../ui/Button';
import { Segments, type Option } from '../../ui/Segments';
import { speakFigures } from './FigureLine';
import { formatFlag } from './flags';
import { useTimesheet } from './useTimesheet';

const FORMATS: Option<TimesheetFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'docx', label: 'Word' },
  { value: 'txt', label: 'Text' },
  { value: 'csv', label: 'CSV' },
];

function ExportButton({
  source,
  format,
}: {
  source: TimesheetSource;
  format: TimesheetFormat;
}): ReactElement {
  const { device } = useServices();
  const send = useSendDocument();
  const { figures, days, withRates } = useTimesheet(source);
  const [isPreparing, setIsPreparing] = useState(false);
  const money = figures.cents === null ? '' : ` · ${formatCents(figures.cents)}`;
  const look = {
    label: `Export ${formatMinutes(figures.worked.minutes)}${money}`,
    spoken: `Export ${speakFigures(figures)}`,
    disabled: days.length === 0,
  };

  const exportNow = async (): Promise<void> => {
    const at = thisOccasion(device);
    setIsPreparing(true);
    try {
      // A long Word file holds up the screen, which should first say so.
      await new Promise(requestAnimationFrame);
      await send(await exportTimesheet(buildTimesheet(source, at.now, { withRates }), format, at));
    } finally {
      setIsPreparing(false);
    }
  };

  return (
    <Button icon={Share} onPress={exportNow} {...(isPreparing ? { label: 'Preparing…' } : look)} />
  );
}

export function ExportBar({ source }: { source: TimesheetSource }): ReactElement {
  const [format, setFormat] = useFlag(formatFlag);
  return (
    <>
      <Segments label="Format" options={FORMATS} value={format} onChange={setFormat} />
      <ExportButton source={source} format={format} />
    </>
  );
}
