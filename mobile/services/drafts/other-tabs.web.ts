import type * as native from './other-tabs';

export const watchOtherTabs: typeof native.watchOtherTabs = (onWrite, signal) => {
  window.addEventListener('storage', ({ key, newValue }) => key && onWrite(key, newValue), { signal });
};

// Browsers offer locks only on HTTPS and localhost. Without one, the worst outcome is a conflict copy.
export const inOneTab: typeof native.inOneTab = async (id, task) =>
  'locks' in navigator ? navigator.locks.request(`drafts/${id}`, task) : task();
