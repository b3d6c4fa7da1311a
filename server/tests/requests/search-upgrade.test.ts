import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { requestNumber } from '../../../core/src/contracts/vocabulary';
import { normalizeForSearch, searchableText } from '../../../core/src/search';
import { withBackend } from '../../../scripts/scratch-store';
import { readArchive } from '../../src/services/backup/archive';
import { openBackup, loadBackup } from '../../src/services/backup/restore';
import { readMigrations } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { createEmptyStore } from '../support/migrated-store';
import { select } from '../support/store';

const typed = "Noé's Xi’an follow-up — ＴＲＡＤＥ Fair™\n西安（Øresund, Łódź, Straße, İzmir）№ 5";

test(
  'the search text that 0.2.0 stored is upgraded to what core makes of it',
  { timeout: 240_000 },
  async () => {
    const store = await createEmptyStore(process.env.TEST_DATABASE_URL);
    onTestFinished(store.remove);
    const database = await openEngine(store, console.error);
    const backup = readArchive(join(import.meta.dirname, '../operations/fixtures/schema-3.tar.gz'));
    await loadBackup({ ...store, database }, await openBackup(backup, readMigrations().slice(0, 3)));
    await database.transaction(async ({ orm }) => {
      await orm.execute(sql`alter table rounds disable trigger user`);
      for (const table of ['requests', 'rounds'])
        await orm.execute(sql`update ${sql.identifier(table)} set search_text = ${typed.toLowerCase()}`);
      await orm.execute(sql`alter table rounds enable trigger user`);
    });
    await database.close();

    await withBackend(store, async (backend) => {
      const searched = await select(
        backend,
        `select search_text from requests union
       select rounds.search_text from rounds join requests on id = request_id and requests.round = rounds.round
       where status in ('pending', 'returned')`,
      );
      expect(searched).toEqual([{ search_text: normalizeForSearch(typed) }]);
      const inboxRows = await select(
        backend,
        `select assignments.search_text, applicant_id, employee_id, requests.type, serial
       from assignments join requests on id = request_id`,
      );
      expect(new Set(inboxRows.map(({ type }) => type)).size).toBe(3);
      for (const { search_text, applicant_id, employee_id, type, serial } of inboxRows)
        expect([search_text, applicant_id]).toEqual([
          searchableText([requestNumber(type, serial), typed]),
          employee_id,
        ]);
      await expect(select(backend, `update rounds set search_text = ''`)).rejects.toThrow();
    });
  },
);
