import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCompany, spawnTestServer } from '../../../server/tests/support/remote';
import { lowerSyntax } from './lower-syntax';
import { switchOnPhone } from './phone';
import { expo, hermesTool, mobile, run } from './tools';

let folder: string;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'expense-approval-bundles-'));
  // A release build gives Hermes its bundle unminified too.
  await expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    folder,
  ]);
});

afterAll(() => rm(folder, { recursive: true, force: true }));

async function bundleOf(platform: string) {
  const scripts = join(folder, '_expo/static/js', platform);
  const names = await readdir(scripts);
  expect(names).toHaveLength(1);
  return join(scripts, names[0]);
}

test.concurrent.each(['ios', 'android'])(
  'React Native’s hermesc compiles the %s bundle',
  async (platform) => {
    const bytecode = join(folder, `${platform}.hbc`);
    const hermesc = hermesTool('hermes-compiler', 'hermesc', 'hermesc');
    // Optimising takes seven times as long.
    await run(hermesc, ['-emit-binary', '-O0', '-w', '-out', bytecode, await bundleOf(platform)]);
    expect((await stat(bytecode)).size).toBeGreaterThan(1_000_000);
  },
);

test.concurrent(
  'under Hermes, the Android bundle signs in, submits a claim with a receipt, and approves it',
  async ({ onTestFinished }) => {
    const starting = spawnTestServer(join(mobile, '..'));
    onTestFinished(async () => (await starting).stop());
    const bundle = lowerSyntax(await readFile(await bundleOf('android'), 'utf8'));
    const server = await starting;
    const [company, config] = await Promise.all([
      createCompany(server),
      expo(['config', '--type', 'public', '--json'], { API_URL: server.url }),
    ]);
    const employee = await company.as('employee');
    const phone = await switchOnPhone(bundle, JSON.parse(config.stdout));
    onTestFinished(phone.switchOff);

    async function signIn(who: string) {
      await phone.type('Email', company.email(who));
      await phone.type('Password', company.password);
      await phone.press('Sign in');
      await phone.see(/^Hello, /);
    }

    await phone.start();
    await signIn('employee');
    await phone.press('Expenses');
    await phone.press('New expense claim');
    await phone.type('Title', '客户午餐 Lunch');
    await phone.press('Category');
    await phone.press('Meals');
    await phone.type('Amount', '60.50');
    const receipt = await employee.drawReceipt('Lunch');
    await phone.offerPhoto(receipt);
    await phone.press('Camera');
    await phone.see(/^Open file 1 of 1/);
    await phone.press('Submit');
    await phone.see('Withdraw');

    const [listed] = (await employee.get('/claims')).items;
    const claim = await employee.reload(listed);
    expect(claim).toMatchObject({ status: 'pending', title: '客户午餐 Lunch', total: 60.5 });
    expect(await employee.get(`/files/${claim.lines[0].receiptFileIds[0]}`)).toEqual(receipt);

    await phone.press('Back');
    await phone.press('Back');
    await phone.press('Profile');
    await phone.press('Sign out');
    await signIn('manager');
    await phone.press(/^Approvals/);
    await phone.press(/客户午餐 Lunch/);
    await phone.press('Approve');
    await phone.see('Nothing is waiting for you');
    expect(await employee.reload(claim)).toMatchObject({ status: 'pending', waitingOn: { role: 'finance' } });
  },
);
