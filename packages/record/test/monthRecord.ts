import { monthFigures } from '@wagelight/core/month/figures';
import { outlookFor, timeLeft } from '@wagelight/core/month/outlook';
import { afterHanding, firedIds } from '@wagelight/core/notifications/handed';
import { monthOf } from '@wagelight/core/time/calendar';
import { todayAt } from '@wagelight/core/time/zone';
import { readMonth, readWatch } from '../src/month/readMonth';
import { setThreshold } from '../src/month/writeThreshold';
import { readSchedule } from '../src/schedule/readSchedule';
import { startClock } from '../src/work/clock';
import { setPayTerms } from '../src/work/payRules';
import { readClient } from '../src/work/readClients';
import { testRecord } from './testRecord';

export const OVERTIME = {
  overtime: { weeklySeconds: 40 * 3600, dailySeconds: null, multiplier: '1.5' },
};

/** A record with one client, and the month's figures as the screens read them. */
export async function monthRecord({ now = '2027-01-12 09:00', hourly = '20', rule = null } = {}) {
  const app = await testRecord({ now });
  const clientId = await app.addClient(hourly);
  if (rule) {
    await app.run(setPayTerms, {
      id: clientId,
      kind: rule.overtime ? 'employee' : 'self-employed',
      weekStartsOn: 1,
      payRules: [{ from: '1970-01-01', overtime: null, incrementMinutes: null, ...rule }],
    });
  }
  let handed = {};
  return {
    ...app,
    clientId,
    work: (...spans) => app.addSitting(clientId, ...spans),
    start: () => app.run(startClock, { clientId, taskName: 'Drafting' }),
    watch: (amount, more = {}) =>
      app.run(setThreshold, {
        from: '2015-01',
        preset: null,
        label: 'My limit',
        amount,
        meaning: '',
        alertAt80: true,
        ...more,
      }),
    figures: async month => monthFigures(await app.read(readMonth, month), app.phone),
    async left(id = clientId) {
      const watch = await app.read(readWatch, monthOf(todayAt(app.phone)));
      return timeLeft(outlookFor(watch, await app.read(readClient, id), app.phone), app.phone.now);
    },
    /** Rebuilds the schedule and hands it to the system, as the app does after each change. */
    async alerts(withDetails = false) {
      const fired = firedIds(handed, app.phone.now);
      const all = await app.read(readSchedule, { ...app.phone, withDetails, fired });
      handed = afterHanding(handed, all, app.phone.now);
      return all.filter(({ id }) => id.startsWith('threshold'));
    },
  };
}
