import fc from 'fast-check';

/** Choices that depend on the state reached so far, all drawn from fast-check's seeded generator. */
export class Dice {
  constructor(private readonly draw: fc.GeneratorValue) {}

  below(limit: number) {
    return this.draw(fc.nat, limit - 1);
  }

  chance(percent: number) {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.below(items.length)];
  }

  /** Up to `count` different items. */
  some<Item>(items: readonly Item[], count: number) {
    const left = [...items];
    return Array.from(
      { length: Math.min(count, left.length) },
      () => left.splice(this.below(left.length), 1)[0],
    );
  }

  weighted<Item>(items: readonly Item[], weightOf: (item: Item) => number) {
    let left = this.below(items.reduce((sum, item) => sum + weightOf(item), 0));
    return items.find((item) => (left -= weightOf(item)) < 0) as Item;
  }
}
