import { Directory, File, Paths } from 'expo-file-system';
import { documentExtensions } from './file-types';
import type { LocalFile, Vault, VaultName } from './types';

const extensions: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/webp': 'webp',
  'image/png': 'png',
  'image/gif': 'gif',
  'image/heic': 'heic',
  ...documentExtensions,
};

/** In documents, since the system empties caches. Found by id, since iOS moves that folder at an update. */
export function vaultOf(userId: string, name: VaultName): Vault {
  const folder = new Directory(Paths.document, name, userId);
  const fileFor = (fileId: string, mime: string): File => new File(folder, `${fileId}.${extensions[mime]}`);

  function locate(fileId: string): LocalFile | null {
    const mime = Object.keys(extensions).find((candidate) => fileFor(fileId, candidate).exists);
    return mime ? { uri: fileFor(fileId, mime).uri, mime } : null;
  }

  return {
    async keep(fileId, { uri, mime }) {
      folder.create({ intermediates: true, idempotent: true });
      // Decoders go by a picture's content, so one of a rarer type can pass for a JPEG.
      await new File(uri).move(fileFor(fileId, mime in extensions ? mime : 'image/jpeg'));
    },
    find: async (fileId) => locate(fileId),
    list: async () => (folder.exists ? folder.list().map((file) => file.name.replace(/\.\w+$/, '')) : []),
    async remove(fileIds) {
      for (const file of fileIds.map(locate)) if (file) new File(file.uri).delete();
    },
  };
}
