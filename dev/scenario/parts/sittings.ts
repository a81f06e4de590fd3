import { memoize } from '@wagelight/core/collections';
import { newId, type Id } from '@wagelight/core/id';
import { rateField } from '@wagelight/core/money/typed';
import { Refusal } from '@wagelight/core/refusal';
import type { Span } from '@wagelight/core/time/instant';
import { taskNameField } from '@wagelight/core/work/client';
import {
  lastSegment,
  noteTextField,
  segmentAt,
  withSegments,
  type Segment,
  type Sitting,
} from '@wagelight/core/work/sitting';
import { readClients } from '@wagelight/record/work/readClients';
import { addTask } from '@wagelight/record/work/tasks';
import { writeSitting } from '@wagelight/record/work/writeSitting';
import { z } from 'zod';
import { clientNamed } from '../clientNamed';
import { instantField, numberOrText, zoneField } from '../fields';
import { definePart, enterEach } from '../part';

const span = { start: instantField, end: instantField.nullable() };
const runsForward = ({ start, end }: Span): boolean => end === null || end >= start;
const BACKWARD = { path: ['end'], error: 'The end is before the start.' };

const segment = z.strictObject({ task: taskNameField, ...span }).refine(runsForward, BACKWARD);

const note = z
  .strictObject({
    text: noteTextField.pipe(z.string().trim().min(1, 'A note needs some text.')),
    ...span,
    private: z.boolean().default(false),
  })
  .refine(runsForward, BACKWARD);

const sitting = z
  .strictObject({
    client: z.string(),
    zone: zoneField.optional(),
    ownRate: numberOrText(rateField).nullable().default(null),
    onBreak: z.boolean().default(false),
    byHand: z.boolean().default(false),
    segments: z.array(segment).min(1, 'Give at least one segment.'),
    notes: z.array(note).default([]),
  })
  .refine(({ onBreak, segments }) => !onBreak || segments.at(-1)?.end !== null, {
    path: ['onBreak'],
    error: 'On a break, the last segment needs an end.',
  });

export type ScenarioSitting = z.input<typeof sitting>;

export const sittingsPart = definePart(
  { sittings: z.array(sitting).default([]) },
  async (tx, { sittings }, at) => {
    const clients = await readClients(tx);
    const tasksOf = memoize((clientId: Id) =>
      memoize((name: string) => addTask(tx, { clientId, name })),
    );

    await enterEach('sittings', sittings, async given => {
      const client = clientNamed(clients, given.client);
      const segments: Segment[] = [];
      for (const { task, start, end } of given.segments.sort((a, b) => a.start - b.start))
        segments.push({ id: newId(), taskId: await tasksOf(client.id)(task), start, end });

      const whole: Sitting = {
        id: newId(),
        clientId: client.id,
        zone: given.zone ?? at.zone,
        start: segments.reduce((earliest, { start }) => Math.min(earliest, start), Infinity),
        end: given.onBreak ? null : lastSegment({ segments }).end,
        ownRate: given.ownRate,
        byHand: given.byHand,
        segments,
        notes: given.notes.map(({ private: isPrivate, ...written }) => ({
          ...written,
          id: newId(),
          segmentId: segmentAt({ segments }, written.start).id,
          isPrivate,
        })),
      };
      if (whole.end === null && client.archived)
        throw new Refusal('The clock cannot run for an archived client.');
      await writeSitting(tx, withSegments(whole, segments), at);
    });
  },
);
