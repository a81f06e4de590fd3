import { monthFigures, progressOf } from '@wagelight/core/month/figures';
import { countMonthAt } from '@wagelight/core/paychecks/earnings';
import { asReported } from '@wagelight/core/paychecks/reported';
import { buildWageReport, wageMonth } from '@wagelight/core/paychecks/wageReport';
import { addDays, addMonths, monthOf, monthRange } from '@wagelight/core/time/calendar';
import { priceWork } from '@wagelight/core/work/pricing';
import { readWatch } from '@wagelight/record/month/readMonth';
import { setThreshold } from '@wagelight/record/month/writeThreshold';
import { savePaycheck } from '@wagelight/record/paychecks/paychecks';
import { readMonthPay } from '@wagelight/record/paychecks/readMonthPay';
import { readWageSource } from '@wagelight/record/paychecks/readWageSource';
import fc from 'fast-check';
import { anyWork, enterWork } from '../../record/test/anyWork';
import { wageReportPaper } from '../src/wageReport/paper';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const anyPaychecks = fc.array(
  fc.record({
    client: between(0, 1),
    cents: between(0, 500_000),
    start: between(-45, 20),
    days: between(0, 70),
    wait: between(-5, 30),
  }),
  { minLength: 1, maxLength: 6 },
);

const sum = values => values.reduce((total, value) => total + value, 0);
/** "$1,270.05" and "1,270.05" are both 127005. */
const printed = cell => Number(cell.replace(/\D/g, ''));

/** Gives `check` a random record, and a way to make its twelve-month report. */
const forAnyRecord = check => () =>
  fc.assert(
    fc.asyncProperty(anyWork, anyPaychecks, async (work, paychecks) => {
      const t = await enterWork(work);
      await t.run(setThreshold, {
        from: '1970-01',
        preset: null,
        amount: '900',
        label: 'Limit',
        meaning: '',
        alertAt80: false,
      });
      for (const { client, cents, start, days, wait } of paychecks) {
        await t.run(savePaycheck, {
          clientId: t.clients[client].id,
          gross: (cents / 100).toFixed(2),
          net: (Math.floor(cents * 0.8) / 100).toFixed(2),
          periodStart: addDays(t.day, start),
          periodEnd: addDays(t.day, start + days),
          payDate: addDays(t.day, start + days + wait),
        });
      }
      const [firstMonth, lastMonth] = [-5, 6].map(by => addMonths(monthOf(t.day), by));
      const report = async (clientId = null) =>
        buildWageReport(
          await t.read(readWageSource, { firstMonth, lastMonth, clientId }),
          t.phone.now,
        );
      await check({ ...t, report, allPay: sum(paychecks.map(({ cents }) => cents)) });
      await t.record.close();
    }),
    { numRuns: 30, endOnFailure: true },
  );

test(
  'Timer, Month, timesheet and wage report agree',
  forAnyRecord(async t => {
    const report = await t.report();
    expect([report.paid, report.byPeriod]).toEqual([t.allPay, t.allPay]);

    for (const reported of report.months) {
      const { month, figures, paid, byPeriod, clients } = reported;
      const pay = await t.read(readMonthPay, month, t.day);
      const tab = monthFigures(pay, t.phone);
      expect(tab).toMatchObject({ gross: figures.cents, seconds: figures.worked.seconds });
      expect(tab.byClient.map(({ gross }) => gross)).toEqual(
        clients.filter(({ days }) => days.length > 0).map(client => client.figures.cents),
      );
      expect(progressOf(await t.read(readWatch, month), t.phone)).toEqual({
        ...tab.progress,
        gross: figures.cents,
      });
      expect(countMonthAt(pay, t.phone.now)).toMatchObject({
        worked: figures.cents,
        paid,
        byPeriod,
      });
      // Or Month would say that it had changed as soon as it was reported.
      expect(asReported(wageMonth(pay, month, priceWork(pay.work, t.phone.now)))).toEqual(
        asReported(reported),
      );
    }

    for (const { id } of t.clients) {
      for (const { month, figures } of (await t.report(id)).months) {
        const { cents, worked, billed, overtime } = (await t.timesheet(id, monthRange(month)))
          .figures;
        expect(figures).toMatchObject({
          cents,
          worked,
          billed,
          overtime: { seconds: overtime.seconds },
        });
      }
    }
  }),
);

test(
  'a wage report’s printed rows add up at every level',
  forAnyRecord(async t => {
    const { tables, totals } = wageReportPaper(await t.report(), t.phone);
    const column = ({ headings, rows }, heading, kind) =>
      rows
        .filter(row => row.kind.endsWith(kind) && row.cells.length > 0)
        .map(({ cells }) => printed(cells[headings.indexOf(heading)]));

    for (const table of tables) {
      for (const heading of table.headings.filter(name => !['Rate', 'Days'].includes(name)))
        expect(column(table, heading, 'total')).toEqual([sum(column(table, heading, 'item'))]);
    }

    const [{ rows: months }] = tables;
    expect(months.at(-1).cells).toEqual(totals.map(({ value }) => value));
    for (const { label, cells } of months.slice(0, -1)) {
      const added = (title, heading) =>
        sum(
          tables
            .filter(table => table.title === title && table.caption.startsWith(label))
            .flatMap(table => column(table, heading, 'total')),
        );
      expect(cells.map(printed)).toEqual([
        added('Wages by day worked', 'Hours'),
        added('Wages by day worked', 'Amount'),
        added('Paychecks by pay date', 'Gross'),
        added('Split by pay period', 'Gross'),
      ]);
    }
  }),
);
