import { Refusal } from '@wagelight/core/refusal';
import type { Occasion } from '@wagelight/core/time/entered';
import type { Tx } from '@wagelight/record/sql/database';
import { z } from 'zod';

/** One area of a scenario: its top-level keys, and how to enter them into the record. */
export interface Part {
  keys: string[];
  enter(tx: Tx, json: unknown, at: Occasion): Promise<void>;
}

/** Parses, or refuses with the place of the first fault, as in `clients[0].rates[1].hourly`. */
export function parsed<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  // A misspelled key also makes the right one go missing, and the misspelling is the better clue.
  const { issues } = result.error;
  const issue = issues.find(({ code }) => code === 'unrecognized_keys') ?? issues[0];
  const place = z.core.toDotPath(issue?.path ?? []) || 'scenario';
  throw new Refusal(`${place}: ${issue?.message ?? result.error.message}`);
}

export function definePart<Shape extends z.ZodRawShape>(
  shape: Shape,
  enter: (tx: Tx, scenario: z.output<z.ZodObject<Shape>>, at: Occasion) => Promise<void>,
): Part {
  const schema = z.object(shape);
  return { keys: Object.keys(shape), enter: (tx, json, at) => enter(tx, parsed(schema, json), at) };
}

/** Enters each item in turn. A command's refusal gains the item's place, as in `sittings[3]`. */
export async function enterEach<Item>(
  key: string,
  items: readonly Item[],
  enter: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    try {
      await enter(item);
    } catch (error) {
      throw error instanceof Refusal ? new Refusal(`${key}[${index}]: ${error.message}`) : error;
    }
  }
}
