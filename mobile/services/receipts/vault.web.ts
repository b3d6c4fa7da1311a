import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { Vault, VaultName } from './types';

/** Bytes, not a Blob, which Safari refuses to store in a private window. */
interface Stored {
  bytes: ArrayBuffer;
  mime: string;
}

/** In IndexedDB, since a `blob:` address dies with the page. */
export function vaultOf(userId: string, name: VaultName): Vault {
  const store = createStore(`${name}-${userId}`, 'files');
  const addresses = new Map<string, string>();

  return {
    async keep(fileId, { uri, mime }) {
      const bytes = await (await fetch(uri)).arrayBuffer();
      await set(fileId, { bytes, mime } satisfies Stored, store);
      URL.revokeObjectURL(uri);
    },
    async find(fileId) {
      const stored = await get<Stored>(fileId, store);
      if (!stored) return null;
      const { bytes, mime } = stored;
      const uri = addresses.get(fileId) ?? URL.createObjectURL(new Blob([bytes], { type: mime }));
      addresses.set(fileId, uri);
      return { uri, mime };
    },
    list: () => keys<string>(store),
    async remove(fileIds) {
      await delMany([...fileIds], store);
      for (const fileId of fileIds) {
        URL.revokeObjectURL(addresses.get(fileId) ?? '');
        addresses.delete(fileId);
      }
    },
  };
}
