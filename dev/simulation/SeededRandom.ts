import { createHash } from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit - 1`. */
  drawInteger(limit: number): number {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return digest.readUIntBE(0, 6) % limit;
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(100) < truePercentage;
  }

  /** `items` must not be empty. */
  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }
}
