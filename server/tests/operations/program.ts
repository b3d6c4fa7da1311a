import { randomInt } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { type Program, launch, launchServer } from '../../../scripts/launch';
import { demoPassword, emailOf } from '../../src/services/demo/company';
import { drawReceipt } from '../../src/services/demo/receipt';
import { Client } from '../support/client';

/** The build, since compiling the source would take most of a command's time. So would optimising PGlite. */
export const program: Program = [
  process.execPath,
  '--liftoff-only',
  fileURLToPath(new URL('../../../dist/cli.js', import.meta.url)),
];

export function launchProgram(store, args: string[]) {
  return launch(program, store, args);
}

export function run(store, ...args: string[]) {
  return launchProgram(store, args).ended;
}

export function startServer(store, args: string[]) {
  return launchServer(program, store, args);
}

export async function signInToDemo(url: string, who: string) {
  const draw = (item) =>
    drawReceipt({ issuer: 'Test', item, date: '2027-03-01', number: String(randomInt(1e7, 1e8)) }, 1);
  const credentials = { email: emailOf(who), password: demoPassword };
  const { token, employee } = await new Client(url, null, '', draw).ok('POST', '/auth/login', credentials);
  return new Client(url, token, employee.id, draw);
}
