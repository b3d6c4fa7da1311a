import type * as native from './page';
import { employeeStorageKey } from './session';

const base = process.env.EXPO_BASE_URL ?? '';
const historySettlesMs = 250;
let outdated = false;

export const describePage: typeof native.describePage = (language, title) => {
  document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
  document.title = title;
};

function idIn(storedEmployee: string | null): unknown {
  return (JSON.parse(storedEmployee ?? '{}') as { id?: string }).id;
}

/** Tabs share one cookie, so a tab that kept its user would act as whoever signed in on another. */
function followOtherTabs(): void {
  window.addEventListener('storage', ({ key, oldValue, newValue }) => {
    if (key === employeeStorageKey && idIn(oldValue) !== idIn(newValue)) window.location.reload();
  });
}

async function followReleases(workers: ServiceWorkerContainer): Promise<void> {
  let installed = workers.controller !== null;
  let touched = false;
  for (const event of ['pointerdown', 'keydown']) {
    window.addEventListener(event, () => (touched = true), { once: true, capture: true });
  }
  workers.addEventListener('controllerchange', () => {
    outdated = installed;
    installed = true;
    // Someone at work is not interrupted: they get the release when they next reach Home.
    if (!touched) reloadIfOutdated();
  });

  const registration = await workers.register(`${base}/sw.js`);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

export const keepPageCurrent: typeof native.keepPageCurrent = () => {
  followOtherTabs();
  // Browsers offer service workers only on HTTPS and localhost. Without one, the app needs a network to open.
  if (!__DEV__ && 'serviceWorker' in navigator)
    followReleases(navigator.serviceWorker).catch(() => undefined);
};

export const reloadIfOutdated: typeof native.reloadIfOutdated = () => {
  // Going back to Home moves through the browser's history, which would cancel a reload begun at once.
  if (outdated) setTimeout(() => window.location.reload(), historySettlesMs);
};
