import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from '../scripts/service-worker';
import { spawnTestServer } from '../server/tests/support/remote';
import { expect, shellCached, test } from './support/fixtures';
import { stored } from './support/forms';
import { projectRoot, webFolder } from './support/start-server';

test('a cold start with no network shows the last synced copy, and no answer of the API is in the shell’s cache', async ({
  page,
  context,
  company,
  signIn,
}) => {
  await (await company.as('employee')).submitTrip({ purpose: 'Read on the plane' });
  await signIn('employee', '/trips');
  await shellCached(page);
  await stored(page, '"queryKey":["requests"');
  const cached = await page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/app/index.html');
  expect(cached.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  await page.close();

  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto('/app/trips');
  await expect(reopened.getByText('Read on the plane')).toBeVisible();
  await expect(reopened.getByText('Offline', { exact: true })).toBeVisible();

  await context.setOffline(false);
  await expect(reopened.getByText('Offline', { exact: true })).toBeHidden();
});

test('the first load to a usable inbox transfers under 550 KB', async ({ page, company, signIn }) => {
  await (await company.as('employee')).submitTrip();
  await signIn('manager', '/approvals');
  await expect(page.getByText('Chen Lu 陈露').first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const sizes = await page.evaluate(() =>
    performance
      .getEntries()
      .flatMap((entry: any) =>
        entry.transferSize && !entry.name.includes('chinese') ? [entry.transferSize] : [],
      ),
  );
  const bytes = sizes.reduce((total, size) => total + size, 0);
  test.info().annotations.push({ type: 'bytes', description: String(bytes) });
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(550_000);
});

test.describe('with a server of its own', () => {
  const withOwnFolder = test.extend<{ folder: string }>({
    async folder({}, use, { outputDir }) {
      // Without the compressed twins, which would hide an edit.
      await cp(webFolder, outputDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
      await use(outputDir);
      await rm(outputDir, { recursive: true });
    },
    async server({ folder }, use) {
      const server = await spawnTestServer(projectRoot, folder);
      await use(server);
      await server.stop();
    },
  });

  async function release(folder: string, name: string) {
    const file = join(folder, 'index.html');
    await writeFile(
      file,
      (await readFile(file, 'utf8')).replace(/<body[^>]*>/, `<body data-release="${name}">`),
    );
    await writeServiceWorker(folder);
  }

  withOwnFolder(
    'a new release is picked up by itself, but never under someone’s hands',
    async ({ page, folder, signIn }) => {
      const body = page.locator('body');
      await signIn('employee');
      await shellCached(page);

      await release(folder, 'second');
      await page.reload();
      await expect(body).toHaveAttribute('data-release', 'second');

      await page.getByRole('tab', { name: 'Profile' }).click();
      await release(folder, 'third');
      await page.evaluate(
        () =>
          new Promise((resolve) => {
            navigator.serviceWorker.addEventListener('controllerchange', () => resolve(null));
            document.dispatchEvent(new Event('visibilitychange'));
          }),
      );
      await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
      await expect(body).toHaveAttribute('data-release', 'second');
      await page.getByRole('tab', { name: 'Home' }).click();
      await expect(body).toHaveAttribute('data-release', 'third');
    },
  );
});
