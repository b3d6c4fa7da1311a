/** The test server in a process of its own, for Jest and Playwright. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { Company, type Control } from './company';

export interface RemoteServer {
  url: string;
  controlUrl: string;
}

export async function spawnTestServer(projectRoot: string, webFolder?: string) {
  const script = ['--import', 'tsx', 'server/tests/support/serve-for-tests.ts'];
  const child = spawn(process.execPath, [...script, ...(webFolder ? ['--web', webFolder] : [])], {
    cwd: projectRoot,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface({ input: child.stdout }), 'line'), exited]);
  if (typeof line !== 'string') throw new Error('The test server did not start');
  const stop = async () => {
    child.kill();
    await exited;
  };
  return { ...(JSON.parse(line) as RemoteServer), stop };
}

function remoteControl({ controlUrl }: RemoteServer): Control {
  const call =
    (name: keyof Control) =>
    async (...args: unknown[]) => {
      const response = await fetch(`${controlUrl}/${name}`, { method: 'POST', body: JSON.stringify(args) });
      if (!response.ok) throw new Error(await response.text());
      return JSON.parse(await response.text());
    };
  return {
    createCompany: call('createCompany'),
    importSheets: call('importSheets'),
    session: call('session'),
    recordAsPaid: call('recordAsPaid'),
    emailOf: call('emailOf'),
    mailTo: call('mailTo'),
    readReceipts: call('readReceipts'),
    readReceiptsOf: call('readReceiptsOf'),
    drawReceipt: call('drawReceipt'),
    setClock: call('setClock'),
  };
}

export function createCompany(server: RemoteServer, options?: Parameters<typeof Company.create>[2]) {
  return Company.create(server.url, remoteControl(server), options);
}
