import { hash } from 'node:crypto';

/** Repeatable choices. The seed fixes what each client draws; the order in which calls land is the machine's. */
export class Chance {
  seed: string;
  draws = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  hex() {
    return hash('sha256', `${this.seed} ${this.draws++}`);
  }

  below(count: number) {
    return parseInt(this.hex().slice(0, 8), 16) % count;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  uuid() {
    return this.hex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }
}
