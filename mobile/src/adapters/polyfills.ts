// The phone's Hermes lacks toSorted, which Kysely calls to compile SELECT DISTINCT.
if (!Object.hasOwn(Array.prototype, 'toSorted')) {
  Object.defineProperty(Array.prototype, 'toSorted', {
    configurable: true,
    writable: true,
    value<Item>(this: Item[], compare?: (a: Item, b: Item) => number): Item[] {
      return [...this].sort(compare);
    },
  });
}
