/** Runs the whole app, through its real navigator, on the test's device. */
import { act, cleanupAsync, render, waitFor, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Company } from '../../../server/tests/support/company';
import { createCompany } from '../../../server/tests/support/remote';
import { device } from './device/state';

export { device };

/** What the test's `screen` is tied to, and so cannot be loaded anew. */
const testRenderer = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  '@testing-library/react-native',
].map((name) => [name, jest.requireActual(name)] as const);

/** The running app's copy of a module. One imported at the top of a test is left behind by a restart. */
export function appModule<Module = any>(name: string): Module {
  return jest.requireActual(name);
}

export function newCompany(options?: Parameters<typeof createCompany>[1]) {
  return createCompany(JSON.parse(process.env.TEST_SERVER!), options);
}

/** Starts the app with whatever the device holds, at a path such as `/trips`. */
export async function launchApp(path = '/') {
  appModule('@/services/connectivity').reportReachable(true);
  appModule('@/services/entry-link').setEntryPath(path);
  const Root = appModule('@/app/root').default;
  render(<Root />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
}

/** Starts the app as one who signed in earlier, in a session apart from `company.as(who)`. */
export async function launchAs(company: Company, who: string, path = '/') {
  const { token } = await company.control.session(company.email(who));
  const { employee } = await company.clientWith(token).get('/me');
  await appModule('@/services/session/credential').saveCredential(token);
  await appModule('@/services/session').rememberEmployee(employee);
  await launchApp(path);
}

/** Kills the app and starts it again: all that it held in memory is gone, and the device is as it was. */
export async function restartApp(path = '/') {
  await cleanupAsync();
  device.run = {};
  jest.resetModules();
  for (const [name, module] of testRenderer) jest.doMock(name, () => module);
  await launchApp(path);
}

/** Opens a screen over the one in view. */
export function navigate(path: string) {
  const { getStateFromPath, StackActions } = appModule('@react-navigation/native');
  const { linkingOptions, navigationRef } = appModule('@/app/linking');
  const [{ name, params, state }] = getStateFromPath(path, linkingOptions(false).config).routes;
  act(() => navigationRef.dispatch(StackActions.push(name, state ? { state } : params)));
}

export function currentPath(): string {
  const { navigationRef, pathOf } = appModule('@/app/linking');
  return pathOf(navigationRef.getRootState());
}

/** Turns airplane mode off or on. */
export async function setConnected(connected: boolean) {
  device.connected = connected;
  await act(async () => void device.events.emit('network', { isConnected: connected }));
}

/** Has the next picker, or the camera, answer with this file among others. */
export function offerFile(bytes: Uint8Array, mimeType: string) {
  const folder = join(device.folder, 'cache/ImagePicker');
  const path = join(folder, randomUUID());
  mkdirSync(folder, { recursive: true });
  writeFileSync(path, bytes);
  device.picked.push({ uri: `file://${path}`, mimeType });
}

/** Everything in the device's unencrypted storage, keys included. */
export function storedText() {
  return [...device.storage].flat().join('\n');
}
