import { DateTime } from 'luxon';

/** "2027-01-12 09:00" in New York, as a scenario writes it. */
export const iso = (local: string) =>
  DateTime.fromSQL(local, { zone: 'America/New_York' }).toJSDate().toISOString();

/** A scenario's client at one rate. */
export const client = (name = 'Harbor Legal', hourly = '20', more = {}) => ({
  name,
  rates: [{ from: '2020-01-01', hourly }],
  ...more,
});

/** A scenario's sitting, from `[start, end, task?]` lists. A null end is still running. */
export const sitting = (clientName: string, ...spans: [string, string | null, string?][]) => ({
  client: clientName,
  segments: spans.map(([start, end, task = 'Drafting']) => ({
    task,
    start: iso(start),
    end: end && iso(end),
  })),
});
