import { formatPlainCents } from '@wagelight/core/money/format';
import { monthFigures } from '@wagelight/core/month/figures';
import type { Standing } from '@wagelight/core/month/standing';
import { countMonthAt } from '@wagelight/core/paychecks/earnings';
import { monthField, type Month } from '@wagelight/core/time/calendar';
import type { Moment } from '@wagelight/core/time/instant';
import { todayAt } from '@wagelight/core/time/zone';
import { readMonthPay } from '@wagelight/record/paychecks/readMonthPay';
import type { Db } from '@wagelight/record/sql/database';
import { usageError, type Subcommand } from './subcommand';

const usage = 'months MONTH...';

function printable(standing: Standing): object {
  const { state } = standing;
  if ('on' in standing) return { state, on: standing.on };
  if ('at' in standing)
    return { state, at: new Date(standing.at).toISOString().replace('.000', '') };
  return { state };
}

async function readPrintable(db: Db, month: Month, at: Moment): Promise<object> {
  const pay = await readMonthPay(db, month, todayAt(at));
  const { seconds, gross, takeHome, remaining, progress } = monthFigures(pay, at);
  const { paid, byPeriod } = countMonthAt(pay, at.now);
  return {
    month,
    seconds,
    gross: formatPlainCents(gross),
    takeHome: formatPlainCents(takeHome),
    remaining: formatPlainCents(remaining),
    paid: formatPlainCents(paid),
    byPeriod: formatPlainCents(byPeriod),
    ...(progress && { threshold: printable(progress.standing) }),
  };
}

export const months: Subcommand = {
  usage,
  async run(record, args, at) {
    if (args.length === 0) throw usageError(usage);
    const printed = [];
    for (const month of args) {
      if (!monthField.safeParse(month).success)
        throw new Error(`"${month}" is not a month from 1970 to 2099, written like 2027-01.`);
      printed.push(await record.read(readPrintable, month, at));
    }
    return `${JSON.stringify(printed, null, 2)}\n`;
  },
};
