import { DateTime } from 'luxon';

const QUARTER_HOUR = 900;
/** Rates have at most four decimals and multipliers two, so a second's pay is a whole number of these. */
const UNITS_PER_CENT = 100n * 100n * 3600n;

const scaled = (decimal, places) => {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(places, '0'));
};
const latest = (history, day) => history.findLast(entry => entry.from <= day);
const counter = (counters, key) => (counters[key] ??= { seconds: 0 });

/**
 * One client's pay for a range of days, worked out a second at a time in whole numbers. It shares
 * no code with the app.
 */
export function modelPay(client, sittings, range, now, { asIfStopped = false } = {}) {
  const total = { seconds: 0, overtimeSeconds: 0, billedSeconds: 0 };
  const [days, weeks] = [{}, {}];
  let units = 0n;

  for (const sitting of sittings.filter(each => each.clientId === client.id)) {
    const dateAt = second => DateTime.fromSeconds(second, { zone: sitting.zone }).toISODate();
    const rate = scaled(
      sitting.ownRate ?? latest(client.rates, dateAt(sitting.start / 1000)).hourly,
      4,
    );
    const tasks = {};

    const placeOf = (second, taskId) => {
      const day = dateAt(second);
      let weekStart = DateTime.fromISO(day, { zone: 'utc' });
      while (weekStart.weekday !== client.weekStartsOn) weekStart = weekStart.minus({ days: 1 });
      const { overtime, incrementMinutes } = latest(client.payRules, day) ?? {};
      const task = Object.assign(counter(tasks, day + taskId), { incrementMinutes });
      const counts = day >= range.from && day < range.until;
      return {
        overtime,
        task,
        counts,
        day: counter(days, day),
        week: counter(weeks, weekStart.toISODate()),
        percent: overtime && scaled(overtime.multiplier, 2),
      };
    };

    for (const { start, end, taskId } of sitting.segments) {
      let place;
      for (let second = start / 1000; second < (end ?? now) / 1000; second++) {
        // Every zone's date changes on a quarter hour.
        if (!place || second % QUARTER_HOUR === 0) place = placeOf(second, taskId);
        const { overtime, day, week, task } = place;
        const isPastDay = overtime?.dailySeconds && day.seconds >= overtime.dailySeconds;
        const isOvertime = isPastDay || (overtime && week.seconds >= overtime.weeklySeconds);
        day.seconds++;
        if (!isPastDay) week.seconds++;
        if (!place.counts) continue;
        task.seconds++;
        total.seconds++;
        total.billedSeconds++;
        if (isOvertime) total.overtimeSeconds++;
        units += rate * (isOvertime ? place.percent : 100n);
      }
    }

    if (sitting.end === null && !asIfStopped) continue;
    for (const task of Object.values(tasks).filter(each => each.incrementMinutes)) {
      for (; task.seconds % (task.incrementMinutes * 60) !== 0; task.seconds++) {
        total.billedSeconds++;
        units += rate * 100n;
      }
    }
  }
  return { ...total, cents: Number((units + UNITS_PER_CENT / 2n) / UNITS_PER_CENT) };
}
