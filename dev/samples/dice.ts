export interface Dice {
  /** A whole number from `least` through `most`. */
  between(least: number, most: number): number;
  oneIn(chances: number): boolean;
  pick<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** The same seed gives the same rolls, in Node and in a browser. */
export function seededDice(seed: number): Dice {
  let state = Math.imul(seed, 0x85ebca6b);
  const between = (least: number, most: number): number => {
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x45d9f3b);
    const fraction = (Math.imul(mixed ^ (mixed >>> 16), 0x45d9f3b) >>> 0) / 2 ** 32;
    return least + Math.floor(fraction * (most - least + 1));
  };
  return {
    between,
    oneIn: chances => between(1, chances) === 1,
    pick: items => items[between(0, items.length - 1)] ?? items[0],
  };
}
