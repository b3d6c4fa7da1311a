type Parts = Record<string, unknown>;

function hasParts(value: unknown): value is Parts {
  return typeof value === 'object' && value !== null;
}

/** Deep equality of what JSON can hold. Any two functions count as the same. */
export function isSameData(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!hasParts(first) || !hasParts(second))
    return typeof first === 'function' && typeof second === 'function';
  if (Array.isArray(first) && Array.isArray(second))
    return first.length === second.length && first.every((item, index) => isSameData(item, second[index]));
  let count = 0;
  for (const name in first) {
    if (!(name in second) || !isSameData(first[name], second[name])) return false;
    count++;
  }
  return count === Object.keys(second).length;
}

/** A copy of `data` that shares nothing with it, and shares every unchanged part with the previous copy. */
export function snapshotOf<Data>(data: Data, previous: unknown): Data {
  if (isSameData(data, previous)) return previous as Data;
  if (!hasParts(data)) return data;
  const before = hasParts(previous) ? previous : {};
  if (Array.isArray(data)) return data.map((item: unknown, index) => snapshotOf(item, before[index])) as Data;
  return Object.fromEntries(
    Object.entries(data).map(([name, part]) => [name, snapshotOf(part, before[name])]),
  ) as Data;
}
