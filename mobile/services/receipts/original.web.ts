import { documentExtensions } from './file-types';
import type * as native from './original';

/** As a download, since XML that is opened from a `blob:` address could run a script as this app. */
export const exportOriginal: typeof native.exportOriginal = async ({ uri, mime }) => {
  const download = `receipt.${documentExtensions[mime]}`;
  Object.assign(document.createElement('a'), { href: uri, download }).click();
};

export const removeExportedCopies: typeof native.removeExportedCopies = () => {};
