import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, chown, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

const run = promisify(execFile);

export interface Cluster {
  /** A superuser's connection to the `postgres` database. */
  url: string;
  binFolder: string;
  /** Drops every connection, as a crash would, and resolves once the cluster has recovered. */
  restart: () => Promise<void>;
  /** Also deletes it. */
  stop: () => Promise<void>;
}

/** Debian and Ubuntu keep the server's programs off the PATH. */
async function findBinFolder(): Promise<string> {
  const debian = '/usr/lib/postgresql';
  const versions = await readdir(debian).catch(() => []);
  const folders = versions.sort((a, b) => Number(b) - Number(a)).map((name) => join(debian, name, 'bin'));
  const initdb = await which('initdb', {
    path: [...folders, process.env.PATH].join(delimiter),
    nothrow: true,
  });
  if (!initdb) throw new Error('PostgreSQL is not installed: initdb is not on the PATH.');
  return dirname(initdb);
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string): Promise<number> => Number((await run('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throw-away cluster on loopback, with PostgreSQL's defaults but for these lines of settings. */
export async function startCluster(settings: string[] = []): Promise<Cluster> {
  const [binFolder, user, port] = await Promise.all([findBinFolder(), unprivilegedUser(), freePort()]);
  const folder = await mkdtemp(join(tmpdir(), 'expense-approval-postgres-'));
  const data = join(folder, 'data');
  const passwordFile = join(folder, 'password');
  const password = randomUUID();
  await writeFile(passwordFile, password);
  if (user) for (const path of [folder, passwordFile]) await chown(path, user.uid, user.gid);

  const tool = async (name: string, ...args: string[]): Promise<void> => {
    await run(join(binFolder, name), ['--pgdata', data, ...args], { ...user, cwd: folder });
  };
  const control = (...args: string[]): Promise<void> =>
    tool('pg_ctl', '--wait', '--log', join(folder, 'log'), ...args);

  await tool(
    'initdb',
    '--username=postgres',
    `--pwfile=${passwordFile}`,
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  await appendFile(
    join(data, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n${settings.join('\n')}\n`,
  );
  await control('start');
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    binFolder,
    restart: () => control('restart', '--mode=immediate'),
    stop: async () => {
      await control('stop', '--mode=immediate');
      await rm(folder, { recursive: true });
    },
  };
}
