import { partsOf } from '@wagelight/core/editing/parts';
import { DateTime } from 'luxon';
import { correct } from '../src/editing/correct';
import { readSittingDetails } from '../src/editing/readSittingDetails';
import { local, testRecord } from './testRecord';

/** A time on January 12, or a whole date and time. */
export const at = time => local(time.length > 8 ? time : `2027-01-12 ${time}`);

/** One client at $20, on the evening of January 12. */
export async function editRecord(options = {}) {
  const t = await testRecord({ now: '2027-01-12 20:00', ...options });
  const clientId = await t.addClient();
  const fix = correction => t.run(correct, correction);
  const newTime = (start, end, taskName = 'Drafting') => ({
    kind: 'add',
    clientId,
    taskName,
    start: at(start),
    end: at(end),
  });

  const editorOf = sittingId => {
    const read = async () => (await t.read(readSittingDetails, sittingId))?.sitting;
    const edit = (kind, details) => fix({ kind, sittingId, ...details });
    return {
      sittingId,
      read,
      edit,
      note: (text, start, end = start, isPrivate = false) =>
        edit('note', { note: { id: text, text, start: at(start), end: at(end), isPrivate } }),
      /** Such as "09:00-10:00 Drafting", with seconds only where there are any. */
      async strip() {
        const { sitting, tasks } = await t.read(readSittingDetails, sittingId);
        const time = instant =>
          DateTime.fromMillis(instant, { zone: sitting.zone })
            .toFormat('HH:mm:ss')
            .replace(/:00$/, '');
        return partsOf(sitting).map(({ start, end, taskId }) => {
          const name = tasks.find(task => task.id === taskId)?.name ?? 'break';
          return `${time(start)}-${end === null ? '' : time(end)} ${name}`;
        });
      },
    };
  };

  return {
    ...t,
    clientId,
    fix,
    newTime,
    editorOf,
    add: async (...times) => editorOf((await fix(newTime(...times))).sittings[0].id),
    /** As the clock would have recorded it, from `[start, end, task?]` lists. A null end runs on. */
    clocked: async (...spans) =>
      editorOf(
        await t.addSitting(
          clientId,
          ...spans.map(([start, end, task]) => [at(start), end && at(end), task]),
        ),
      ),
  };
}
