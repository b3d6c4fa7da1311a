import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const inOwnNetwork = ['--map-root-user', '--net', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh'];

/** Makes the installed program and its worker, which inherits no options, refuse and record any TCP connection. */
async function forbidConnections(installed: string, record: string) {
  const guard = `import { appendFileSync } from 'node:fs';
    import { Socket } from 'node:net';
    const { connect } = Socket.prototype;
    Socket.prototype.connect = function (...given) {
      const [to] = given.flat();
      if (typeof to === 'string' || to.path) return connect.apply(this, given);
      appendFileSync(${JSON.stringify(record)}, (to.host ?? to) + '\\n');
      throw new Error('No network');
    };`;
  for (const entry of ['dist/cli.js', 'dist/program/receipt-worker.js']) {
    const code = await readFile(join(installed, entry), 'utf8');
    const loading = `import ${JSON.stringify(`data:text/javascript,${encodeURIComponent(guard)}`)};\n`;
    await writeFile(
      join(installed, entry),
      code.replace(/^(#!.*\n)?/, (shebang) => shebang + loading),
    );
  }
}

/** Runs a script of these tests so that the package in `installed` can reach nothing. Answers how that was ensured. */
export async function runOffline(installed: string, script: string, args: string[]) {
  const node = ['--import', 'tsx', script, ...args];
  if (spawnSync('unshare', [...inOwnNetwork, 'true']).status === 0) {
    execFileSync('unshare', [...inOwnNetwork, process.execPath, ...node], { stdio: 'inherit' });
    return 'in a network namespace of its own';
  }
  const record = join(installed, 'connections.txt');
  await forbidConnections(installed, record);
  execFileSync(process.execPath, node, { stdio: 'inherit' });
  assert.ok(!existsSync(record), 'The package opened no connection');
  return 'with its connections refused';
}
