import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Company } from '../../server/tests/support/company';
import { createCompany, type RemoteServer } from '../../server/tests/support/remote';

export { expect };

type Language = 'en' | 'zh';

interface Fixtures {
  /** Chosen on the device before the app first opens: `test.use({ language: 'zh' })`. */
  language: Language;
  server: RemoteServer;
  /** A company of this test's own. */
  company: Company;
  /** Opens the app at a path such as `/trips` as one who signed in earlier, in `page` unless given another. */
  signIn(who: string, path?: string, on?: Page): Promise<Page>;
  /** A page in another browser, with storage of its own. */
  newDevice(options?: { language?: Language } & BrowserContextOptions): Promise<Page>;
}

/** Installing the service worker is a third of a short test's work, so it waits for `shellCached`. */
function holdServiceWorker() {
  const workers = navigator.serviceWorker;
  if (!workers || workers.controller) return;
  const register = workers.register.bind(workers);
  const allowed = new Promise((allowServiceWorker) => Object.assign(window, { allowServiceWorker }));
  workers.register = (...args) => allowed.then(() => register(...args));
}

/** A script error or a breach of the content security policy fails the test that caused it. */
async function prepare(context: BrowserContext, language: Language, errors: string[]) {
  context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });
  await context.addInitScript(holdServiceWorker);
  await context.addInitScript(
    (setting) => {
      if (location.pathname.startsWith('/app') && !localStorage.getItem('language'))
        localStorage.setItem('language', setting);
    },
    JSON.stringify({ language, unsent: true }),
  );
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  server: ({}, use) => use(JSON.parse(process.env.TEST_SERVER!)),
  baseURL: ({ server }, use) => use(server.url),
  company: async ({ server }, use) => use(await createCompany(server)),

  async context({ context, language }, use) {
    const errors: string[] = [];
    await prepare(context, language, errors);
    await use(context);
    expect(errors).toEqual([]);
  },

  async newDevice({ browser, language }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async ({ language: own = language, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepare(context, own, errors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  signIn: ({ company, page }, use) =>
    use(async (who, path = '/', on = page) => {
      await on.goto('/health');
      const answer = await on.request.post('/auth/login', {
        headers: { 'x-session': 'cookie' },
        data: { email: company.email(who), password: company.password },
      });
      await expect(answer).toBeOK();
      const { employee } = await answer.json();
      await on.evaluate(
        (stored) => localStorage.setItem('signed-in-employee', stored),
        JSON.stringify(employee),
      );
      await on.goto(`/app${path}`);
      return on;
    }),
});

/** Has the app cache its own files, so that it can be opened or reloaded offline. */
export async function shellCached(page: Page) {
  await page.waitForFunction(() => {
    (window as any).allowServiceWorker?.();
    return navigator.serviceWorker.controller?.state === 'activated';
  });
}

/** Scans until the page is at rest: a button that is enabled halfway through a scan is read in two states. */
export async function expectAccessible(page: Page) {
  async function violations() {
    const scan = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      // The other mode opens a second page, for the sake of frames that the app does not have.
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    return scan.violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`,
    );
  }
  await expect.poll(violations, { timeout: 60_000 }).toEqual([]);
}
