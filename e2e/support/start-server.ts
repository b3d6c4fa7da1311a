import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { spawnTestServer } from '../../server/tests/support/remote';

export const projectRoot = fileURLToPath(new URL('../..', import.meta.url));
export const webFolder = resolve(projectRoot, process.env.WEB_DIR ?? 'dist/web');

export default async function startServer() {
  if (!existsSync(join(webFolder, 'index.html')))
    throw new Error(`${webFolder} has no web build. Run "npm run build".`);
  const { stop, ...addresses } = await spawnTestServer(projectRoot, webFolder);
  process.env.TEST_SERVER = JSON.stringify(addresses);
  return stop;
}
