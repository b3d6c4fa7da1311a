import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Where the server serves the web app. */
export const base = '/app/';

/** Only the app's own files are cached. The API is outside its base, and always goes to the network. */
export async function writeServiceWorker(outDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['index.html', 'manifest.json', '_expo/**/*.{js,css}', 'assets/**/*.ttf', 'fonts/latin-*'],
    // These names hold a hash, so the copy that the page has just fetched can be used.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: `${base}index.html`,
    // Over a megabyte, so kept only on devices that have shown Chinese.
    runtimeCaching: [{ urlPattern: /\/app\/fonts\/chinese-/, handler: 'StaleWhileRevalidate' }],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The offline shell is incomplete: ${warnings.join(' ')}`);
}
