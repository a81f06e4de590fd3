import fc from 'fast-check';
import { linkTo, readLink } from '../src/notifications/links';
import { fitSchedule, PENDING_LIMIT } from '../src/notifications/schedule';

describe('the schedule', () => {
  const planned = (id, at) => ({ id, at });

  test('keeps the soonest reminders, and never lets them crowd out a later alert', () => {
    const reminders = Array.from({ length: 100 }, (_, index) => planned('reminder', 200 - index));
    const schedule = fitSchedule([[planned('alert', 900)], reminders], 0);
    expect(schedule).toHaveLength(PENDING_LIMIT);
    expect([schedule[0].at, schedule[62].at, schedule[63].id]).toEqual([101, 163, 'alert']);
  });

  test('drops what is not in the future', () => {
    expect(fitSchedule([[planned('past', 4), planned('now', 5), planned('ahead', 6)]], 5)).toEqual([
      planned('ahead', 6),
    ]);
  });
});

describe('links', () => {
  const target = fc.oneof(
    fc.record({ tab: fc.constantFrom('Today', 'Timer', 'Month', 'Fast') }),
    fc.record({ ruleId: fc.stringMatching(/^[a-z0-9-]{1,60}$/) }),
  );

  test('open what they were made for', () => {
    expect(readLink('wagelight://timer')).toEqual({ tab: 'Timer' });
    fc.assert(
      fc.property(target, each => {
        expect(readLink(linkTo(each))).toEqual(each);
      }),
    );
  });

  test('that are damaged open nothing, or just what they now spell', () => {
    fc.assert(
      fc.property(
        target,
        fc.nat(40),
        fc.nat(5),
        fc.string({ unit: 'binary', maxLength: 5 }),
        (each, at, cut, noise) => {
          const url = linkTo(each).slice(0, at) + noise + linkTo(each).slice(at + cut);
          const read = readLink(url);
          expect([null, url.toLowerCase().replace(/\/$/, '')]).toContain(read && linkTo(read));
        },
      ),
      { numRuns: 2000 },
    );
  });
});
