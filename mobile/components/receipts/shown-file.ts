import { useLocalFile } from '@/hooks/drafts/useLocalFile';
import { authorisedSource } from '@/services/http';
import { pdfMime } from '@/services/receipts/types';

export interface ShownFile {
  id: string;
  /** Needed for a file that only the server has. */
  mime?: string;
  /** What the viewer says under it. */
  caption?: string;
}

export type FileSource = ReturnType<typeof authorisedSource>;

/** A file still waiting on the device comes from there, any other from the server. Undefined while looking. */
export function useFileSource(
  file: ShownFile,
  size?: 'thumb',
): { source: FileSource; isPdf: boolean } | undefined {
  const local = useLocalFile(file.id);
  if (local === undefined) return undefined;
  return {
    source: local ? { uri: local.uri } : authorisedSource(`/files/${file.id}${size ? `?size=${size}` : ''}`),
    isPdf: (local ?? file).mime === pdfMime,
  };
}
