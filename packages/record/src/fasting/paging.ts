import type { Query } from '../sql/database';

/** Reads up to `limit` items, newest first, going on from the `last` one of the page before. */
export type PageQuery<Item> = Query<[limit: number, last?: Item], Item[]>;

export interface PageStart {
  before: number;
  limit: number;
}

export const AFTER_EVERYTHING = Number.MAX_SAFE_INTEGER;

export const PAGE_SIZE = 100;
