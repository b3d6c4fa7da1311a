import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

export const mobile = join(import.meta.dirname, '../..');
export const run = promisify(execFile);

const { resolve } = createRequire(join(mobile, 'package.json'));
const binaries = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];

export function hermesTool(packageName: string, program: string, under = '') {
  return join(dirname(resolve(`${packageName}/package.json`)), under, binaries, program);
}

export function expo(args: string[], env: Record<string, string> = {}, cwd = mobile) {
  return run(process.execPath, [resolve('expo/bin/cli'), ...args], {
    cwd,
    maxBuffer: Infinity,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
