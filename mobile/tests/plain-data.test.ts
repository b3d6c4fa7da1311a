import { isSameData, snapshotOf } from '@/services/plain-data';

test.each([
  [{ lines: [{ amount: '1' }] }, { lines: [{ amount: '1' }] }, true],
  [{ lines: [{ amount: '1' }] }, { lines: [{ amount: '2' }] }, false],
  [['a'], ['a', 'b'], false],
  [{ hint: 'a' }, { hint: 'a', error: 'b' }, false],
  [{ hint: undefined }, { error: 'b' }, false],
  [null, {}, false],
  [{ onPress() {} }, { onPress() {} }, true],
  [{ onPress() {} }, { onPress: undefined }, false],
])('%j and %j are the same data: %s', (first, second, same) => {
  expect([isSameData(first, second), isSameData(second, first)]).toEqual([same, same]);
});

test('a snapshot keeps the unchanged parts of the last one, and no later change to its source reaches it', () => {
  const previous = { lines: [{ files: ['a'] }] };
  const source = { lines: [{ files: ['a'] }, { files: ['b'] }] };
  const snapshot = snapshotOf(source, previous);
  source.lines[1].files.push('c');

  expect(snapshot).toEqual({ lines: [{ files: ['a'] }, { files: ['b'] }] });
  expect(snapshot.lines[0]).toBe(previous.lines[0]);
});
