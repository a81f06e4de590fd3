import { monthFigures, progressOf } from '@wagelight/core/month/figures';
import { buildWageReport } from '@wagelight/core/paychecks/wageReport';
import { monthOf, monthRange } from '@wagelight/core/time/calendar';
import fc from 'fast-check';
import { readMonth, readWatch } from '../src/month/readMonth';
import { setThreshold } from '../src/month/writeThreshold';
import { readWageSource } from '../src/paychecks/readWageSource';
import { anyWork, enterWork } from './anyWork';

const LIMIT = { preset: null, label: 'Limit', amount: '900', meaning: '', alertAt80: false };

test('Timer, Month, timesheets and the wage report agree on any record', () =>
  fc.assert(
    fc.asyncProperty(anyWork, async work => {
      const app = await enterWork(work);
      const month = monthOf(app.day);
      await app.run(setThreshold, { ...LIMIT, from: month });
      const wages = async clientId =>
        buildWageReport(
          await app.read(readWageSource, { firstMonth: month, lastMonth: month, clientId }),
          app.phone.now,
        );

      const { gross, seconds, progress, byClient } = monthFigures(
        await app.read(readMonth, month),
        app.phone,
      );
      expect(progressOf(await app.read(readWatch, month), app.phone)).toEqual({
        ...progress,
        gross,
      });
      const report = await wages(null);
      expect(report.figures).toMatchObject({ cents: gross, worked: { seconds } });
      expect(report.months[0].clients.map(({ id, figures }) => [id, figures.cents])).toEqual(
        byClient.map(share => [share.id, share.gross]),
      );

      for (const share of byClient) {
        const { cents } = (await app.timesheet(share.id, monthRange(month))).figures;
        expect((await wages(share.id)).figures.cents).toBe(cents);
        // Beside other clients, a row may give or take a cent so that the rows add up.
        expect(Math.abs(share.gross - cents)).toBeLessThanOrEqual(byClient.length > 1 ? 1 : 0);
      }
      await app.record.close();
    }),
    { numRuns: 25, endOnFailure: true },
  ));
