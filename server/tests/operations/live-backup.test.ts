import { expect } from 'vitest';
import { takeBackup } from '../../src/services/backup/take';
import { test } from '../requests/fixtures';

test('calls are answered while a backup reads the files, and add none to it', async ({
  server,
  employee,
}) => {
  await employee.submitClaim();
  const statuses: string[] = [];
  const report = await takeBackup(server.backend, async ({ name }) => {
    if (name.startsWith('files/')) statuses.push((await employee.submitClaim([{ amount: 5 }])).status);
  });
  expect(statuses).toEqual(['pending']);
  expect(report).toMatchObject({ files: 1, missingFiles: 0 });
});
