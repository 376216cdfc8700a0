import { createHash } from 'node:crypto';

/** A reproducible sequence of choices. */
export class SeededRandom {
  private readonly seed: string;
  private drawCount = 0;

  constructor(...seedParts: (string | number)[]) {
    this.seed = seedParts.join('/');
  }

  /** Returns a number in [0, 1). */
  drawFraction() {
    return createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability = 0.5) {
    return this.drawFraction() < probability;
  }

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number) {
    return minimum + Math.floor(this.drawFraction() * (maximum - minimum + 1));
  }

  drawQuantity(minimum: number, maximum: number) {
    return this.drawInteger(minimum * 100, maximum * 100) / 100;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(0, items.length - 1)];
  }

  pickWeighted<Item extends { weight: number }>(items: readonly Item[]) {
    let remainingWeight = this.drawFraction() * items.reduce((sum, { weight }) => sum + weight, 0);
    return items.find(({ weight }) => (remainingWeight -= weight) < 0);
  }
}
