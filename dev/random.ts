import { encodeId, ID_LENGTH } from '../src/domain/id';

/** A seeded linear congruential generator, for sample data that is the same on every run. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number from 0 inclusive to 1 exclusive. */
  drawFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }

  drawId(): string {
    return encodeId(Uint8Array.from({ length: ID_LENGTH }, () => this.drawInteger(0, 255)));
  }
}
