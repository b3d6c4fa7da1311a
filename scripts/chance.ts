import { hash } from 'node:crypto';

/** Choices that a seed repeats. */
export class Chance {
  private draws = 0;

  constructor(readonly seed: string) {}

  hex(): string {
    return hash('sha256', `${this.seed} ${this.draws++}`);
  }

  below(count: number): number {
    return parseInt(this.hex().slice(0, 8), 16) % count;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }

  uuid(): string {
    return this.hex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }
}
