const mostNamed = 20;

export function someOf(numbers: readonly string[]): string {
  return [...numbers.slice(0, mostNamed), ...(numbers.length > mostNamed ? ['…'] : [])].join(', ');
}
