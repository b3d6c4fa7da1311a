/** Builds the program and the web app into dist/. Each is skipped when its inputs have not changed. */
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

interface Part {
  name: string;
  inputs: string[];
  outputs: string[];
  make: () => Promise<void>;
}

const parts: Part[] = [
  {
    name: 'program',
    inputs: ['server/src', 'server/migrations', 'package.json'],
    outputs: ['dist/cli.js', 'dist/program', 'dist/migrations'],
    make: async () => {
      await build({
        entryPoints: {
          cli: 'server/src/cli/main.ts',
          'program/receipt-worker': 'server/src/receipts/worker.ts',
        },
        outdir: 'dist',
        // Split, so that a command loads only what it runs. server/src/assets.ts counts on this folder's depth.
        splitting: true,
        chunkNames: 'program/[name]-[hash]',
        bundle: true,
        platform: 'node',
        target: 'node20',
        format: 'esm',
        external: Object.keys(manifest.dependencies),
      });
      await cp('server/migrations', 'dist/migrations', {
        recursive: true,
        filter: (path) => !path.endsWith('_snapshot.json'),
      });
    },
  },
  {
    name: 'web',
    inputs: ['mobile', 'scripts/export-web.ts'],
    outputs: ['dist/web'],
    make: async () => (await import('./export-web')).exportWeb(join(process.cwd(), 'dist/web')),
  },
];

const sharedInputs = ['core/src', 'package-lock.json', 'scripts/build.ts'];
const notInputs = /^(\..*|node_modules|tests|android|ios|dist|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

async function* filesIn(paths: string[]): AsyncGenerator<string> {
  for (const path of paths) {
    if ((await stat(path)).isFile()) yield path;
    else {
      const names = (await readdir(path)).filter((name) => !notInputs.test(name)).sort();
      yield* filesIn(names.map((name) => join(path, name)));
    }
  }
}

async function fingerprint(paths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for await (const file of filesIn(paths)) hash.update(`${file}\0`).update(await readFile(file));
  return hash.digest('hex');
}

async function buildIfChanged({ name, inputs, outputs, make }: Part): Promise<void> {
  const stamp = `dist/.${name}-inputs`;
  const current = await fingerprint([...sharedInputs, ...inputs]);
  if ([stamp, ...outputs].every(existsSync) && (await readFile(stamp, 'utf8')) === current) return;

  console.error(`Building dist (${name})…`);
  for (const path of [stamp, ...outputs]) await rm(path, { recursive: true, force: true });
  await mkdir('dist', { recursive: true });
  await make();
  await writeFile(stamp, current);
}

const wanted = process.argv.slice(2);
const unknown = wanted.find((name) => !parts.some((part) => part.name === name));
if (unknown) throw new Error(`Nothing is called ${unknown}. Name program, web, or nothing for both.`);
for (const part of parts) {
  if (wanted.length === 0 || wanted.includes(part.name)) await buildIfChanged(part);
}
