import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** Starts an installed Chromium, so that Playwright need download none. The headless shell takes the least CPU. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Shanghai',
} satisfies BrowserContextOptions;

export const deskOptions = {
  ...phoneOptions,
  viewport: { width: 1440, height: 900 },
  isMobile: false,
  hasTouch: false,
} satisfies BrowserContextOptions;
