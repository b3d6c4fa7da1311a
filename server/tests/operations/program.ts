/** Runs the program as an operator does: a process of its own, with only the settings that it is given. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { demoPassword, emailOf } from '../../src/services/demo/company';
import { drawReceipt } from '../../src/services/demo/receipt';
import { Client } from '../support/client';

const fromSource = [
  process.execPath,
  '--import',
  'tsx',
  fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url)),
];

export function launch({ dataFolder, databaseUrl = '' }, args: string[], [command, ...prefix] = fromSource) {
  const child = spawn(command, [...prefix, ...args, '--data', dataFolder], {
    env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

export function run(store, ...args: string[]) {
  return launch(store, args).ended;
}

export async function startServer(store, args: string[], program?: string[]) {
  const { child, ended, output } = launch(store, [...args, '--port', '0'], program);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output());
      if (address) resolve(address[0]);
    });
    ended.then(() => reject(new Error(`The server ended: ${output()}`)));
  });
  const stop = () => {
    child.kill();
    return ended;
  };
  return { url, output, stop };
}

export async function signInToDemo(url: string, who: string) {
  const draw = (item) =>
    drawReceipt({ issuer: 'Test', item: item.slice(0, 20), date: '2027-03-01', total: ['TOTAL', '60'] }, 1);
  const credentials = { email: emailOf(who), password: demoPassword };
  const { token, employee } = await new Client(url, null, '', draw).ok('POST', '/auth/login', credentials);
  return new Client(url, token, employee.id, draw);
}
