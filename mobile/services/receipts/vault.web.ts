import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { Vault } from './types';

/** Bytes, not a Blob, which Safari refuses to store in a private window. */
interface Stored {
  bytes: ArrayBuffer;
  mime: string;
}

/** In IndexedDB, since a `blob:` address dies with the page. */
export function vaultOf(userId: string): Vault {
  const store = createStore(`receipts-${userId}`, 'files');
  const addresses = new Map<string, string>();

  async function read(fileId: string): Promise<Blob | null> {
    const stored = await get<Stored>(fileId, store);
    return stored ? new Blob([stored.bytes], { type: stored.mime }) : null;
  }

  return {
    async keep(fileId, { uri, mime }) {
      const bytes = await (await fetch(uri)).arrayBuffer();
      await set(fileId, { bytes, mime } satisfies Stored, store);
      URL.revokeObjectURL(uri);
    },
    async find(fileId) {
      const blob = await read(fileId);
      if (!blob) return null;
      const uri = addresses.get(fileId) ?? URL.createObjectURL(blob);
      addresses.set(fileId, uri);
      return { uri, mime: blob.type };
    },
    asFormPart: read,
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
