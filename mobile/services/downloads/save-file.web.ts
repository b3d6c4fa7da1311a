import type * as native from './save-file';

/**
 * The browser streams it to disk, shows its progress and can cancel it. It is never opened,
 * since XML that is opened from a `blob:` address could run a script as this app.
 */
export const saveFile: typeof native.saveFile = async ({ uri, name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};

export const removeSavedCopies: typeof native.removeSavedCopies = () => {};
