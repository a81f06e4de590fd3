export type Id = string;

const RANDOM_DIGITS = 4;
let lastStamp = 0;

/** Ids sort in the order they were made, so new rows land at the end of an index. */
export function newId(): Id {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  const random = Math.floor(Math.random() * 36 ** RANDOM_DIGITS);
  return lastStamp.toString(36) + random.toString(36).padStart(RANDOM_DIGITS, '0');
}
