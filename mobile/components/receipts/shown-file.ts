import { useLocalFile } from '@/hooks/drafts/useLocalFile';
import type { FileToSave } from '@/services/downloads/save-file';
import { authorisedSource } from '@/services/http';
import { documentExtensions, isDocument } from '@/services/receipts/file-types';

export interface ShownFile {
  id: string;
  /** The claim's line that it is a receipt of. */
  lineId?: string;
  /** Needed for a file that only the server has. */
  mime?: string;
  /** What the viewer says under it. */
  caption?: string;
  /** A draft's file that the server does not have yet. */
  isUnsent?: boolean;
}

export type FileSource = ReturnType<typeof authorisedSource>;

interface FileSources {
  /** Null for a document that is still to be uploaded, since the server draws its pages. */
  picture: FileSource | null;
  /** Null for a picture. */
  document: FileToSave | null;
}

/** A file on the device comes from there, any other from the server. Undefined while looking. */
export function useFileSources(file: ShownFile, page: number, size?: 'thumb'): FileSources | undefined {
  const local = useLocalFile(file.id);
  if (local === undefined) return undefined;
  const { mime = '' } = local ?? file;
  const path = `/files/${file.id}`;
  const drawn = authorisedSource(`${path}?page=${page}${size ? `&size=${size}` : ''}`);
  if (!isDocument(mime)) return { picture: local ? { uri: local.uri } : drawn, document: null };
  return {
    picture: local && file.isUnsent ? null : drawn,
    document: { ...(local ?? authorisedSource(path)), mime, name: `receipt.${documentExtensions[mime]}` },
  };
}
