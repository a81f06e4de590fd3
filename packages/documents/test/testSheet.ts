import { newId } from '@wagelight/core/id';
import { segmentAt } from '@wagelight/core/work/sitting';
import { setPayTerms } from '@wagelight/record/work/payRules';
import { readSitting } from '@wagelight/record/work/readSitting';
import { writeSitting } from '@wagelight/record/work/writeSitting';
import { local, testRecord } from '../../record/test/testRecord';
import { exportTimesheet } from '../src/timesheet/export';

export const OVERTIME = { weeklySeconds: 40 * 3600, dailySeconds: null, multiplier: '1.5' };

/** A real record with one client, on the Monday after the week of January 11, 2027. */
export async function testSheet({ name = 'Harbor Legal', hourly = '20' } = {}) {
  const app = await testRecord({ now: '2027-01-18 09:00' });
  const clientId = await app.addClient(hourly, name);
  const tree = ({ period = '2027-01-11', withRates = true } = {}) =>
    app.timesheet(clientId, period, withRates);

  return {
    ...app,
    clientId,
    tree,
    work: (...spans) => app.addSitting(clientId, ...spans),

    /** Gives a sitting its notes, from `[start, end, text, isPrivate?]` lists. */
    async addNotes(sittingId, ...entries) {
      const sitting = await app.read(readSitting, sittingId);
      const notes = entries.map(([start, end, text, isPrivate = false]) => ({
        id: newId(),
        segmentId: segmentAt(sitting, local(start, sitting.zone)).id,
        start: local(start, sitting.zone),
        end: end && local(end, sitting.zone),
        text,
        isPrivate,
      }));
      await app.run(writeSitting, { ...sitting, notes });
    },

    setRules: (...rules) =>
      app.run(setPayTerms, {
        id: clientId,
        kind: null,
        weekStartsOn: 1,
        payRules: rules.map(rule => ({
          from: '2020-01-01',
          overtime: null,
          incrementMinutes: null,
          ...rule,
        })),
      }),

    exported: async (format, options) => exportTimesheet(await tree(options), format, app.phone),
  };
}
