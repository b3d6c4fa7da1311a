import { readFile } from 'node:fs/promises';
import { pathOf } from '../server/tests/support/client';
import { expect, test } from './support/fixtures';

test('an approver saves a claim as a PDF, and stays on the claim', async ({ company, signIn }) => {
  const employee = await company.as('employee');
  const claim = await employee.submitClaim();
  // The printer's first start can outlast the app's patience on a busy machine.
  await employee.get(`${pathOf(claim)}/pdf`);
  const page = await signIn('manager', `/approvals${pathOf(claim)}`);
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save as PDF' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`${claim.number}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*\/DCTDecode[^]*%%EOF\n$/);
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();
});
