/** Installs the packed tarball, or the package that the argument names, outside the checkout and does the main job. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchServer } from '../../../scripts/launch';
import { runOffline } from './offline';
import { signInToDemo } from './program';

const folder = await mkdtemp(join(tmpdir(), 'expense-approval-package-'));
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(local_)?prefix$/.test(name)),
);
const npm = (args: string, cwd: string) =>
  execSync(`npm ${args} --loglevel=error`, { cwd, env, stdio: 'inherit' });

async function pack() {
  npm(`pack --ignore-scripts --pack-destination "${folder}"`, '.');
  return `./${(await readdir(folder)).find((name) => name.endsWith('.tgz'))}`;
}

async function doMainJob(url: string) {
  const page = await (await fetch(url)).text();
  const script = /src="(\/app\/[^"]+\.js)"/.exec(page)?.[1];
  assert.ok(script, 'The web app is served');
  assert.equal((await fetch(url + script)).status, 200);

  const [employee, manager, finance] = await Promise.all(
    ['employee', 'manager', 'finance'].map((who) => signInToDemo(url, who)),
  );
  const approve = async (request) => {
    const approved = await finance.act(await manager.act(request, 'approve'), 'approve');
    assert.equal(approved.status, 'approved');
    return approved;
  };
  const [costCentre] = (await employee.get('/reference')).costCentres;
  const trip = await approve(await employee.submitTrip({ costCentre }));
  await approve(
    await employee.submitClaim([{ overReason: 'The only restaurant open' }], { tripId: trip.id }),
  );
}

try {
  await writeFile(join(folder, 'package.json'), '{"private": true}');
  npm(`install --engine-strict --no-audit --no-fund "${process.argv[2] ?? (await pack())}"`, folder);
  for (const name of ['expo', 'react-native', 'metro', 'typescript']) {
    assert.ok(!existsSync(join(folder, 'node_modules', name)), `${name} is not installed`);
  }
  const program = join(folder, 'node_modules/.bin/expense-approval');
  const demo = await launchServer([program], { dataFolder: join(folder, 'demo') }, ['demo']);
  await doMainJob(demo.url).finally(demo.stop);
  console.log('The installed package served the web app, and a trip and its claim were approved.');

  const how = await runOffline(
    join(folder, 'node_modules/expense-approval'),
    join(import.meta.dirname, 'check-offline-reading.ts'),
    [program, join(folder, 'offline')],
  );
  console.log(`From its first start ${how}, it read a PDF and a photo, and printed a claim.`);
} finally {
  await rm(folder, { recursive: true });
}
