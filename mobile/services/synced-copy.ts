/** The last answers of one user's `synced` queries, kept on the device for reading offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { queryKeys } from './queries';

/**
 * Named after the first release that wrote it, and not the app's version: a copy with any other mark is deleted,
 * along with the comments kept in it and what drafts need to open offline.
 */
const copyFormat = '0.1.0';

/** Android reads at most 2 MB in one value, and a Chinese character takes three bytes. */
const mostCharacters = 600_000;
const maxAgeMs = 30 * 24 * 60 * 60 * 1000;

/** The live checks cannot run without these, so they are the last to be left out. */
const essentialKeys: readonly unknown[] = [
  ...queryKeys.me,
  ...queryKeys.reference,
  ...queryKeys.spending,
  ...queryKeys.leaveLedger,
];

type StoredQuery = PersistedClient['clientState']['queries'][number];

let writer: string | undefined;

function storageKey(userId: string): string {
  return `synced-copy:${userId}`;
}

function priorityOf({ queryKey, state }: StoredQuery): number {
  return essentialKeys.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** A refresh that failed says nothing about the answer before it. */
function withoutError({ promise, ...query }: StoredQuery): StoredQuery {
  const settled = { status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...settled, fetchStatus: 'idle' } };
}

function serializeWithinBound(client: PersistedClient): string {
  let room = mostCharacters;
  const queries = client.clientState.queries
    .map(withoutError)
    .sort((first, second) => priorityOf(second) - priorityOf(first))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function openSyncedCopy(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  writer = userId;
  return {
    persister: createAsyncStoragePersister({
      key: storageKey(userId),
      serialize: serializeWithinBound,
      throttleTime: 300,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one may arrive after the wipe.
        setItem: (key, value) => (writer === userId ? AsyncStorage.setItem(key, value) : undefined),
      },
    }),
    maxAge: maxAgeMs,
    buster: copyFormat,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.synced === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function closeSyncedCopy(userId: string): void {
  if (writer === userId) writer = undefined;
}

export async function wipeSyncedCopy(userId: string): Promise<void> {
  closeSyncedCopy(userId);
  await AsyncStorage.removeItem(storageKey(userId));
}
