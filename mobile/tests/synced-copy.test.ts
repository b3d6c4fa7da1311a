import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createQueryClient, synced } from '@/services/queries';
import { openSyncedCopy, wipeSyncedCopy } from '@/services/synced-copy';
import { storedText } from './support/app';

const answer = (client, queryKey, data, meta: any = synced) =>
  client.fetchQuery({ queryKey, queryFn: async () => data, meta });

async function savedAndRestored(queryClient) {
  const copy = openSyncedCopy('user');
  await persistQueryClientSave({ ...copy, queryClient });
  const restored = createQueryClient();
  await persistQueryClientRestore({ ...copy, queryClient: restored });
  return restored;
}

test('only a query that opts in is written, and a failed refresh keeps its last answer', async () => {
  const client = createQueryClient();
  await answer(client, ['payslip'], 'net 18,250', null);
  await answer(client, ['requests'], 'my trips');
  await client.prefetchQuery({
    queryKey: ['requests'],
    queryFn: () => Promise.reject(new Error()),
    meta: synced,
  });

  const restored = await savedAndRestored(client);
  expect(restored.getQueryState(['requests'])).toMatchObject({
    data: 'my trips',
    status: 'success',
    error: null,
  });
  expect(storedText()).not.toContain('18,250');
});

test('a full copy drops the oldest answers, never what the live checks need', async () => {
  const client = createQueryClient();
  for (const [age, key] of ['reference', 'oldest', 'older', 'newest'].entries()) {
    await answer(client, [key], '');
    client.setQueryData([key], '字'.repeat(190_000), { updatedAt: age + 1 });
  }

  const kept = (await savedAndRestored(client)).getQueryCache().getAll();
  expect(kept.map(({ queryKey }) => queryKey[0]).sort()).toEqual(['newest', 'older', 'reference']);
  expect(Buffer.byteLength(storedText())).toBeLessThan(2_000_000);
});

test('a write that arrives after the wipe is dropped', async () => {
  const queryClient = createQueryClient();
  await answer(queryClient, ['requests'], 'my trips');
  const copy = openSyncedCopy('user');
  await wipeSyncedCopy('user');
  await persistQueryClientSave({ ...copy, queryClient });
  expect(storedText()).toBe('');
});
