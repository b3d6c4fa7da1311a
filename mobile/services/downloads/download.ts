import { authorisedSource, callApi, type Query } from '../http';
import { saveFile } from './save-file';

export interface Download {
  path: string;
  query?: Query;
  /** With its extension. A browser prefers the name that the server gives. */
  name: string;
}

/** Neither a browser's downloads nor a phone's can say why the server refused, so it is asked first. */
export async function download({ path, query, name }: Download, signal: AbortSignal): Promise<void> {
  await callApi('GET', path, { query, checkOnly: true, signal });
  await saveFile({ ...authorisedSource(path, query), name }, signal);
}
