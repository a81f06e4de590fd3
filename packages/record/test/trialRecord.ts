import { monthOf } from '@wagelight/core/time/calendar';
import { todayAt } from '@wagelight/core/time/zone';
import { ledgerOf } from '@wagelight/core/trial/ledger';
import { loadScenario } from '../../../dev/scenario/load';
import { readLedger } from '../src/trial/readLedger';
import { local, NEW_YORK, testRecord } from './testRecord';

export const iso = (time, plusSeconds = 0) =>
  new Date(local(time) + plusSeconds * 1000).toISOString();

export const client = (name, hourly, kind, more = {}) => ({
  name,
  kind,
  rates: [{ from: '2010-01-01', hourly }],
  ...more,
});

/** Sittings of up to ten hours, one a day from `day` on. */
export function work(name, day, hours, seconds = 0) {
  const total = hours * 3600 + seconds;
  return Array.from({ length: Math.ceil(total / 36_000) }, (_, index) => {
    const at = offset => iso(`${day} 08:00`, index * 86_400 + offset);
    const length = Math.min(36_000, total - index * 36_000);
    return { client: name, segments: [{ task: 'Work', start: at(0), end: at(length) }] };
  });
}

export const pay = (name, gross, periodStart, periodEnd, payDate = periodEnd) => ({
  client: name,
  gross,
  net: '0',
  periodStart,
  periodEnd,
  payDate,
});

/** Elm is an employer at $20 an hour, Harbor a customer at $10, and Oak unmarked at $10. */
export async function trialRecord({ now = '2027-06-15 12:00', ...scenario }) {
  const t = await testRecord({ now });
  await loadScenario(t.record, {
    zone: NEW_YORK,
    now: iso(now),
    clients: [
      client('Elm', '20', 'employee'),
      client('Harbor', '10', 'self-employed'),
      client('Oak', '10'),
    ],
    trial: { firstMonth: '2015-01' },
    ...scenario,
  });
  const source = () => t.read(readLedger, monthOf(todayAt(t.phone)));
  const ledger = async () => ledgerOf(await source(), t.phone.now);
  const entry = async month => (await ledger()).entries.find(each => each.month === month);
  return { ...t, source, ledger, entry, estimate: async month => (await entry(month)).estimate };
}
