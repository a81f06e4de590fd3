import type { Moment } from '@wagelight/core/time/instant';
import type { OpenRecord } from '@wagelight/record/open';
import { z } from 'zod';
import { instantField, zoneField } from './fields';
import { parsed } from './part';
import { PARTS } from './parts/all';

const partKeys = PARTS.flatMap(part => part.keys);
const outline = z.strictObject({
  ...Object.fromEntries(partKeys.map(key => [key, z.unknown().optional()])),
  zone: zoneField,
  now: instantField,
});

/** Enters a scenario through the record's own commands, all or nothing, and gives its moment. */
export async function loadScenario(record: OpenRecord, json: unknown): Promise<Moment> {
  const { now, zone } = parsed(outline, json);
  await record.run(
    async (tx, scenario, at) => {
      for (const part of PARTS) await part.enter(tx, scenario, at);
    },
    json,
    { now, zone, hourStyle: '12-hour' },
  );
  return { now, zone };
}
