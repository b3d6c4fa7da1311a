import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';
import { expect } from './fixtures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const select = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export async function choose(page: Page, label: string, option: string | RegExp) {
  await select(page, label).click();
  await page.getByRole('option', { name: option }).first().click();
}

export async function attach(page: Page, source: string, files: { buffer: Buffer; mimeType: string }[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  const named = files.map((file, index) => ({ name: `receipt-${index}`, ...file }));
  // Handing the browser tens of megabytes takes longer than any other action.
  await (await chooser).setFiles(named, { timeout: 60_000 });
}

/** Presses Submit or Save draft, and answers the id of the request whose detail it leads to. */
export async function finish(page: Page, name: string) {
  await button(page, name).click();
  await expect(page).toHaveURL(/\/(trips|claims|leave-requests)\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

/** One area of the app's own texts, in both languages. The app is CommonJS to Node, so it is required. */
export const textsOf = (area: string) =>
  createRequire(import.meta.url)('../../mobile/i18n/translate.ts').areas[area];

/** Waits until the device's storage holds that text. */
export async function stored(page: Page, text: string) {
  await page.waitForFunction((sought) => Object.values(localStorage).join().includes(sought), text);
}

/** Waits until the answer to that query is stored on the device. */
export const synced = (page: Page, queryKey: string[]) => stored(page, JSON.stringify(queryKey));

/** Waits until what a form's live check reads is stored, so that the form can be opened offline. */
export async function rulesSynced(page: Page) {
  await synced(page, ['reference']);
  await synced(page, ['spending']);
}

/** Does `meanwhile` when the page's next such call is on its way, so that no poll can tell the page of it first. */
export async function whileSending(page: Page, action: string, meanwhile: () => Promise<unknown>) {
  await page.route(`**/${action}`, (route) => meanwhile().then(() => route.continue()), { times: 1 });
}
