import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { minVersion, satisfies } from 'semver';
import { expect, test } from 'vitest';

const inRoot = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const read = (path) => JSON.parse(readFileSync(inRoot(path), 'utf8'));
const promised: string = read('package.json').engines.node;
const oldestOfEachLine = promised.split('||').map((range) => minVersion(range).version);

/**
 * This is why package.json holds @fastify/cookie and Fastify's light-my-request back: their later releases bring
 * cookie 2, which declares Node 22.
 */
test.for(oldestOfEachLine)('every locked package accepts Node %s, which we promise', (version) => {
  const refusing = Object.entries<any>(read('package-lock.json').packages).filter(
    ([, { engines, optional }]) => !optional && !satisfies(version, engines?.node ?? '*'),
  );
  expect(refusing.map(([path]) => path)).toEqual([]);
});

test.for(['18.20.8', '20.9.0', '20.19.3', '21.7.3', '22.12.0', '23.11.0', '24.2.0'])(
  'the bootstrap refuses Node %s, as `engines` does',
  (version) => {
    const pretend = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'${version}'})`;
    const { status, stderr } = spawnSync(process.execPath, [
      '--import',
      pretend,
      inRoot('scripts/bootstrap.js'),
    ]);
    expect([satisfies(version, promised), status]).toEqual([false, 1]);
    expect(String(stderr)).toContain(`this is ${version}`);
  },
);
