import { newId } from '@wagelight/core/id';
import { MONDAY, weekOf } from '@wagelight/core/time/calendar';
import { buildTimesheet } from '@wagelight/core/work/timesheet';
import { DateTime } from 'luxon';
import { openNodeDatabase } from '../../../dev/node/sqliteDriver';
import { openRecord } from '../src/open';
import { addClient } from '../src/work/clients';
import { readTimesheetSource } from '../src/work/readTimesheet';
import { addTask } from '../src/work/tasks';
import { writeSitting } from '../src/work/writeSitting';

export const NEW_YORK = 'America/New_York';

/** `local('2027-01-12 09:00')`, worked out by luxon and not by the code under test. */
export const local = (text, zone = NEW_YORK) => DateTime.fromSQL(text, { zone }).toMillis();

/** A record on real SQLite, with a phone whose clock and zone the test sets. */
export async function testRecord({
  now = '2027-01-12 09:00',
  zone = NEW_YORK,
  driver = openNodeDatabase(),
} = {}) {
  const record = await openRecord(driver);
  const phone = { now: local(now, zone), zone, hourStyle: '12-hour' };
  const instant = time => (typeof time === 'string' ? local(time, phone.zone) : time);
  const run = (command, input) => record.run(command, input, { ...phone });

  return {
    record,
    driver,
    phone,
    run,
    read: record.read,
    setTime(time, newZone = phone.zone) {
      phone.zone = newZone;
      phone.now = instant(time);
    },
    addClient: (hourly = '20', name = 'Harbor Legal') => run(addClient, { name, hourly }),

    /** Enters a finished sitting from `[start, end, task?]` lists, and gives its id. */
    async addSitting(clientId, ...spans) {
      const segments = [];
      for (const [start, end, name = 'Drafting'] of spans) {
        segments.push({
          id: newId(),
          taskId: await run(addTask, { clientId, name }),
          start: instant(start),
          end: instant(end),
        });
      }
      const id = newId();
      await run(writeSitting, {
        id,
        clientId,
        zone: phone.zone,
        start: segments[0].start,
        end: segments.at(-1).end,
        ownRate: null,
        byHand: false,
        segments,
        notes: [],
      });
      return id;
    },

    /** The timesheet for a range, or for the week that holds a day. */
    async timesheet(clientId, period, withRates = true) {
      const range = typeof period === 'string' ? weekOf(period, MONDAY) : period;
      return buildTimesheet(await record.read(readTimesheetSource, clientId, range), phone.now, {
        withRates,
      });
    },

    /** Every row of every table. */
    async dump() {
      const tables = await driver.execute(
        "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
        [],
      );
      const dump = {};
      for (const { name } of tables) {
        const rows = await driver.execute(`SELECT * FROM "${name}"`, []);
        dump[name] = rows.map(row => JSON.stringify(row)).sort();
      }
      return dump;
    },
  };
}
