import { TIMESHEET_FORMATS } from '@wagelight/documents/timesheet/export';
import { z } from 'zod';
import { defineFlag } from '../../store/flags';

export const showRatesFlag = defineFlag('timesheetRates', z.boolean(), true);
export const formatFlag = defineFlag('timesheetFormat', z.enum(TIMESHEET_FORMATS), 'pdf');
