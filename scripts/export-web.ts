/** Builds the web app: Expo's export, a manifest, a service worker for the shell, and compressed twins. */
import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { colors } from '../mobile/constants/colors';
import { nativeTexts } from '../mobile/i18n/native';
import { base, writeServiceWorker } from './service-worker';

const mobile = fileURLToPath(new URL('../mobile', import.meta.url));

async function runExpoExport(outDir: string): Promise<void> {
  const cli = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [cli, 'export', '--platform', 'web', '--output-dir', outDir], {
    cwd: mobile,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      WEB_BASE_PATH: base,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  await rm(join(outDir, 'metadata.json'), { force: true });
}

async function writeManifest(outDir: string): Promise<void> {
  const manifest = {
    name: nativeTexts.en.CFBundleDisplayName,
    start_url: base,
    scope: base,
    display: 'standalone',
    theme_color: colors.brand,
    background_color: colors.canvas,
    icons: [192, 512].map((side) => ({
      src: `icon-${side}.png`,
      sizes: `${side}x${side}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  };
  await writeFile(join(outDir, 'manifest.json'), JSON.stringify(manifest));
}

async function writeCompressedTwins(outDir: string): Promise<void> {
  const names = await readdir(outDir, { recursive: true });
  const paths = names
    .filter((name) => /\.(js|css|html|json|ttf)$/.test(name))
    .map((name) => join(outDir, name));
  await Promise.all(
    paths.map(async (path) => {
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    }),
  );
}

/** Replaces whatever `outDir` holds. */
export async function exportWeb(outDir: string): Promise<void> {
  const folder = resolve(outDir);
  await mkdir(folder, { recursive: true });
  await runExpoExport(folder);
  await writeManifest(folder);
  await writeServiceWorker(folder);
  await writeCompressedTwins(folder);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [outDir] = process.argv.slice(2);
  if (!outDir) throw new Error('Usage: npx tsx scripts/export-web.ts OUTDIR');
  await exportWeb(outDir);
}
