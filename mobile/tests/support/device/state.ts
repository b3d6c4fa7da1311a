/** The phone under the app. It outlives a restart of the app, and is new for every test. */
import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type Permission = 'granted' | 'denied' | 'undetermined';

export interface Call {
  method: string;
  path: string;
  headers: Record<string, string>;
}

function newDevice() {
  const folder = mkdtempSync(join(tmpdir(), 'expense-approval-device-'));
  for (const name of ['document', 'cache']) mkdirSync(join(folder, name));
  let endTest!: () => void;
  const testEnded = new Promise<void>((resolve) => (endTest = resolve));
  return {
    folder,
    testEnded,
    endTest,
    storage: new Map<string, string>(),
    secureStore: new Map<string, string>(),
    events: new EventEmitter(),
    languageCode: 'en',
    decimalSeparator: '.',
    /** Stands for one run of the app. A reply to an earlier run reaches nobody. */
    run: {},
    connected: true,
    /** Every call that the app tried. */
    calls: [] as Call[],
    /** Stands between the app and the server: call `send`, throw, or do both to lose a reply. */
    intercept: null as
      null | ((call: Call, send: () => Promise<Response>, signal: AbortSignal) => Promise<Response>),
    permissions: { camera: 'granted', notifications: 'granted' } as Record<string, Permission>,
    /** What the next picker answers; nothing means that the user cancels. */
    picked: [] as { uri: string; mimeType: string }[],
    /** Awaited before a picture is decoded, so that a test can hold that up. */
    beforeDecoding: async (): Promise<unknown> => undefined,
    tray: [] as { title: string; data: any }[],
    iconBadge: 0,
    screenshotsBlocked: false,
    /** The image manipulator's contexts and pictures that have not been released. */
    bitmaps: new Set<object>(),
  };
}

// On the global object, which a restart of the app's modules leaves alone.
export const device: ReturnType<typeof newDevice> = (globalThis.testDevice ??= {});

export function resetDevice() {
  Object.assign(device, newDevice());
}

/** Fails the calls still under way first. The next test has the same modules, whose queues one would block. */
export async function discardDevice() {
  device.endTest();
  await new Promise((resolve) => setTimeout(resolve));
  device.run = {};
  rmSync(device.folder, { recursive: true, force: true });
}

export function listen(event: string, listener: (value: any) => void) {
  const { events } = device;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

export function permissionFor(name: string) {
  const status = device.permissions[name];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}
