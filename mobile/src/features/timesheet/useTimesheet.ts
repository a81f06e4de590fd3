import { previewedAt } from '@wagelight/core/work/preview';
import {
  buildTimesheet,
  type Timesheet,
  type TimesheetSource,
} from '@wagelight/core/work/timesheet';
import { useMemo } from 'react';
import { useFlag } from '../../store/flags';
import { useLive } from '../../store/useLive';
import { showRatesFlag } from './flags';

/** The sheet on view. A tick builds it again only if the running clock has changed it. */
export function useTimesheet(source: TimesheetSource): Timesheet {
  const [withRates] = useFlag(showRatesFlag);
  const at = useLive(now => previewedAt(source.work, now));
  return useMemo(() => buildTimesheet(source, at, { withRates }), [source, at, withRates]);
}
