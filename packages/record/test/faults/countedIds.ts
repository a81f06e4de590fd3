// Takes the place of `core/id`, so that two processes that do the same steps write the same rows.
let last = 0;

export function countIdsFrom(step) {
  last = step * 1000;
}

export const newId = () => String(++last).padStart(12, '0');
