import { Directory, File, Paths } from 'expo-file-system';
import { type LocalFile, type Vault, pdfMime } from './types';

const extensions: Record<string, string> = { 'image/jpeg': 'jpg', 'image/webp': 'webp', [pdfMime]: 'pdf' };

/** In documents, since the system empties caches. Found by id, since iOS moves that folder at an update. */
export function vaultOf(userId: string): Vault {
  const folder = new Directory(Paths.document, 'receipts', userId);
  const fileFor = (fileId: string, mime: string): File => new File(folder, `${fileId}.${extensions[mime]}`);

  function locate(fileId: string): LocalFile | null {
    const mime = Object.keys(extensions).find((candidate) => fileFor(fileId, candidate).exists);
    return mime ? { uri: fileFor(fileId, mime).uri, mime } : null;
  }

  return {
    async keep(fileId, { uri, mime }) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(uri).move(fileFor(fileId, mime));
    },
    find: async (fileId) => locate(fileId),
    async asFormPart(fileId) {
      const file = locate(fileId);
      // Expo's fetch takes a part that can give its bytes, and refuses React Native's `{ uri }`.
      return file && new File(file.uri);
    },
    list: async () => (folder.exists ? folder.list().map(({ name }) => name.replace(/\.\w+$/, '')) : []),
    async remove(fileIds) {
      for (const file of fileIds.map(locate)) if (file) new File(file.uri).delete();
    },
  };
}
