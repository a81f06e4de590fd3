import { native, pendingNotifications, watch } from './native/phone';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { openRecord } from '@wagelight/record/open';
import Database from 'better-sqlite3';
import { longJournal } from '../../dev/samples/longJournal';
import sample from '../../dev/samples/part-time.json';
import { loadScenario } from '../../dev/scenario/load';
import { App } from '../App';
import { phoneServices } from '../src/adapters/phoneServices';
import { driverOver } from '../../dev/node/sqliteDriver';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const NOW = Date.parse(sample.now);
const PATIENCE = { timeout: 10_000 };

const dayAt = column => `date(${column} / 1000, 'unixepoch')`;

/** The tables that grow with use, and the last day that each row bears on. */
const DATED = {
  slices: 'day',
  sittings: dayAt('start'),
  segments: dayAt('start'),
  notes: 'day',
  paychecks: 'payDate',
  reports: 'reportedOn',
  fasts: dayAt('start'),
  journalEntries: dayAt('createdAt'),
  coachMessages: dayAt('createdAt'),
};

/** Puts a view in front of each table, which notes the rows that SQLite visits, returned or not. */
function watchRows(database) {
  const visited = [];
  database.function('visit', (table, day) => visited.push({ table, day }));
  for (const [table, day] of Object.entries(DATED)) {
    database.exec(
      `CREATE TEMP VIEW ${table} AS SELECT * FROM main.${table} WHERE visit('${table}', ${day})`,
    );
  }
  return visited;
}

beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
});

afterAll(() => {
  jest.useRealTimers();
});

test('launch reads no further back than this month and the week that it began in', async () => {
  const database = new Database();
  const driver = driverOver(database);
  await loadScenario(await openRecord(driver), { ...sample, ...longJournal(500, NOW) });
  const visited = watchRows(database);
  watch(phoneServices.device, 'now').mockReturnValue(NOW);
  watch(phoneServices.device, 'zone').mockReturnValue(sample.zone);
  watch(native.NotifeeApiModule, 'getNotificationSettings').mockResolvedValue({
    authorizationStatus: 1,
  });

  render(<App services={{ ...phoneServices, openDatabase: async () => driver }} />);
  await screen.findByRole('button', { name: /^Stop/ }, PATIENCE);
  await waitFor(() => expect(pendingNotifications.size).toBeGreaterThan(0), PATIENCE);
  await act(() => jest.advanceTimersByTimeAsync(3000));

  const before = first => [
    ...new Set(visited.filter(({ day }) => day < first).map(({ table, day }) => `${table} ${day}`)),
  ];
  // Overtime takes the six days before January. One sitting shows that the record is not empty.
  expect(before('2026-12-26')).toEqual([expect.stringMatching(/^sittings /)]);
  expect(before('2027-01-10')).toContainEqual(expect.stringMatching(/^slices 2027-01/));
}, 600_000);
