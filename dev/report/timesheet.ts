import { parseArgs } from 'node:util';
import { dayField, weekOf } from '@wagelight/core/time/calendar';
import { buildTimesheet } from '@wagelight/core/work/timesheet';
import { exportTimesheet, type TimesheetFormat } from '@wagelight/documents/timesheet/export';
import { readClients } from '@wagelight/record/work/readClients';
import { readTimesheetSource } from '@wagelight/record/work/readTimesheet';
import { clientNamed } from '../scenario/clientNamed';
import { usageError, type Subcommand } from './subcommand';

const FORMATS = new Map<string, TimesheetFormat>([
  ['csv', 'csv'],
  ['txt', 'txt'],
  // The page that the phone prints to a PDF.
  ['html', 'pdf'],
  ['docx', 'docx'],
]);

const usage = `timesheet CLIENT DATE --format ${[...FORMATS.keys()].join('|')} [--no-rates]`;

export const timesheet: Subcommand = {
  usage,
  async run(record, args, at) {
    const { values, positionals } = parseArgs({
      args,
      options: { format: { type: 'string', default: 'txt' }, 'no-rates': { type: 'boolean' } },
      allowPositionals: true,
    });
    const [name, day, ...extra] = positionals;
    if (name === undefined || day === undefined || extra.length > 0) throw usageError(usage);
    if (!dayField.safeParse(day).success)
      throw new Error(`"${day}" is not a date from 1970 to 2099, written like 2027-01-19.`);
    const format = FORMATS.get(values.format.toLowerCase());
    if (!format)
      throw new Error(`"${values.format}" is not one of ${[...FORMATS.keys()].join(', ')}.`);

    const client = clientNamed(await record.read(readClients), name);
    const week = weekOf(day, client.weekStartsOn);
    const source = await record.read(readTimesheetSource, client.id, week);
    const sheet = buildTimesheet(source, at.now, { withRates: !values['no-rates'] });
    const { content, encoding } = await exportTimesheet(sheet, format, at);
    return encoding === 'base64' ? Buffer.from(content, 'base64') : content;
  },
};
