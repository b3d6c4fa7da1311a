import { describeFailure } from './failure';

/** Standard output is kept for a command's product, such as an export. */
export function tell(line: string): void {
  console.error(line);
}

export function tellFailure(error: unknown): void {
  tell(describeFailure(error));
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
