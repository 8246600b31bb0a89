import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator: the same seed always plays the same game. */
export class Random {
  private state: number;

  constructor(seed: number) {
    // Game ids are neighbours, and unscattered neighbours would open their games alike.
    this.state = 1 + Math.floor(((Math.abs(Math.sin(seed + 0.5)) * 1e4) % 1) * (MODULUS - 1));
  }

  between(least: number, most: number): number {
    this.state = (this.state * 48271) % MODULUS;
    return least + (this.state / MODULUS) * (most - least);
  }

  /** Both ends included. */
  whole(least: number, most: number): number {
    return Math.floor(this.between(least, most + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<T>(items: readonly T[], weightOf: (item: T) => number = () => 1): T {
    const weights = items.map(weightOf);
    let left = this.between(0, sum(weights));
    const picked = items.at(weights.findIndex((weight) => (left -= weight) < 0));
    if (picked === undefined) throw new Error('There is nothing to pick from.');
    return picked;
  }

  shuffle<T>(items: readonly T[]): T[] {
    return sortBy(items, () => this.between(0, 1));
  }
}
