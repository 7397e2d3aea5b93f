import { pickOne, seededRandom, type Point, type Random } from "@island/shared";

/** The random draws that pictures are made from, all from one seed. */
export class Sampler {
  readonly random: Random;

  constructor(seed: number) {
    this.random = seededRandom(seed);
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.random();
  }

  chance(probability: number): boolean {
    return this.random() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return pickOne(items, this.random);
  }

  normal(spread: number): number {
    return spread * Math.sqrt(-2 * Math.log(1 - this.random())) * Math.cos(this.angle());
  }

  angle(): number {
    return this.between(0, 2 * Math.PI);
  }

  near({ x, y }: Point, spread: number): Point {
    return { x: x + this.normal(spread), y: y + this.normal(spread) };
  }

  /** A point `gap` away from `from`, in any direction. */
  around({ x, y }: Point, gap: number): Point {
    const angle = this.angle();
    return { x: x + gap * Math.cos(angle), y: y + gap * Math.sin(angle) };
  }
}
