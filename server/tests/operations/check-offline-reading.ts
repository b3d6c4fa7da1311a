/** Has the installed program read its demo's sample receipts, and print a claim. `check-package.ts` runs this with no network. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { launchServer } from '../../../scripts/launch';
import { signInToDemo } from './program';

const [program, dataFolder] = process.argv.slice(2);
const totals = { 'hotel.pdf': 780, 'lunch.jpg': 86 };

const demo = await launchServer([program], { dataFolder }, ['demo']);
try {
  const employee = await signInToDemo(demo.url, 'employee');
  const folder = /^Receipts to try.* in (.+)$/m.exec(demo.output())[1];
  for (const [name, total] of Object.entries(totals)) {
    const { id } = (await employee.tryUpload(await readFile(join(folder, name)))).body;
    const deadline = Date.now() + 180_000;
    let reading;
    do reading = await pause(200).then(() => employee.get(`/files/${id}/reading`));
    while (reading.state === 'pending' && Date.now() < deadline);
    assert.deepEqual([name, reading.state, reading.total], [name, 'done', total]);
    assert.equal((await employee.call('GET', `/files/${id}?page=1`)).status, 200);
  }
  const [claim] = (await employee.get('/claims?status=approved')).items;
  assert.match(
    (await employee.get(`/claims/${claim.id}/pdf`)).toString('latin1'),
    /^%PDF-[^]*\/DCTDecode[^]*%%EOF\n$/,
  );
} finally {
  await demo.stop();
}
