import { readFile, writeFile } from 'node:fs/promises';
import { subDays, subMinutes } from 'date-fns';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { commandsOn } from '../../src/control/commands';
import { addSampleCompany } from '../support/store';
import { type Site, recordsOf, test } from './fixtures';

const serialOf = ({ number }) => Number(number.slice(3));
const paid = (site: Site, ...names: string[]) => ({ alreadyPaid: names.map((name) => site.path(name)) });
const batchOf = async (site: Site, name: string, options = {}) =>
  Number(recordsOf(await site.file(name, options))[0].batch);

describe('after a restore', { timeout: 180_000 }, () => {
  test.for(['csv', 'xlsx'])(
    'claims are held until the .%s files since the backup are given',
    async (format, { site, printed }) => {
      const approved = await site.claim([{ amount: 11 }]);
      const pending = await site.claim([{ amount: 12 }], {}, []);
      const unpaid = await site.claim([{ amount: 13 }], {}, []);
      const backup = await site.backUp();
      await site.approve(pending);
      const lost = await site.claim([{ amount: 14.5 }, { amount: 15, currency: 'USD', fxRate: 7 }]);
      await site.export(`lost.${format}`);

      const restored = await site.restore(backup);
      await restored.approve(unpaid);
      await expect(restored.export('a.csv')).rejects.toThrow(
        /restored[^]*2 approved claims held[^]*--already-paid.*batch 1 and later/,
      );
      await expect(restored.export('a.csv', { claims: [approved.number] })).rejects.toThrow('is held');
      printed();

      await restored.export(undefined, paid(site, `lost.${format}`));
      expect(printed()).toMatch(
        new RegExp(
          `2 claims marked[^]*2 rows matched no claim[^]*${lost.number} line 2: 0004 .*2027-03-01, USD 15.00`,
        ),
      );
      await restored.approve(pending);
      expect(await restored.exported()).toEqual([unpaid.number]);
      await expect(restored.export('b.csv', { claims: [pending.number] })).rejects.toThrow(
        'already in batch 1',
      );
      await expect(restored.export('b.csv', { batch: '1' })).rejects.toThrow('only its own file');

      await restored.export(undefined, paid(site, `lost.${format}`));
      expect(printed()).toContain('2 claims in these files had been recorded before');
    },
  );

  test('new claims go out during the hold, and --none-paid lets the others go', async ({ site, printed }) => {
    const old = await site.claim();
    const restored = await site.restore(await site.backUp());
    const fresh = await restored.claim();
    expect(await restored.exported()).toEqual([fresh.number]);
    expect(printed()).toContain('1 approved claim held');
    expect(await restored.exported({ nonePaid: true })).toEqual([old.number]);
    expect(printed()).not.toContain('held');
  });

  test('no number is given out again, also when the same backup is restored twice', async ({ site }) => {
    const backup = await site.backUp();
    const serials = [];
    const batches = [];
    for (let round = 0, current = site; round < 3; round++) {
      if (round > 0) current = await site.restore(backup);
      serials.push(serialOf(await current.claim()), serialOf(await current.claim()));
      batches.push(await batchOf(current, `${round}.csv`));
    }
    for (const numbers of [serials, batches])
      expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => a - b));
  });

  test.for([
    { days: 1, digits: [6, 5] },
    { days: 5 * 365, digits: [9, 7] },
  ])(
    'numbers stay short and new with a backup whose age in days is $days',
    async ({ days, digits }, { site }) => {
      const takenAt = subDays(Date.now(), days);
      const numbersAfter = async (minutes: number) => {
        const restored = await site.restore(await site.backUp(subMinutes(takenAt, minutes)));
        return [serialOf(await restored.claim()), await batchOf(restored, `${minutes}.csv`)];
      };
      const [first, tenMinutesLater] = [await numbersAfter(0), await numbersAfter(10)];
      expect(first.map((number) => String(number).length)).toEqual(digits);
      expect(tenMinutesLater[0] - first[0]).toBeGreaterThanOrEqual(600);
      expect(tenMinutesLater[1] - first[1]).toBeGreaterThanOrEqual(10);
    },
  );

  test('files from before the backup or after the restore lift no hold', async ({ site }) => {
    await site.claim();
    await site.export('before.csv');
    await site.claim();
    const backup = await site.backUp();
    await site.export('lost.csv');

    const restored = await site.restore(backup);
    await restored.claim();
    await restored.export('after.csv');
    await expect(restored.export('a.csv', paid(site, 'before.csv', 'after.csv'))).rejects.toThrow(
      'no file has batch 2',
    );
    await expect(restored.export('a.csv')).rejects.toThrow('1 approved claim held');
  });

  test('a backup that is decades old still leaves numbers to use', async ({ site }) => {
    const restored = await site.restore(await site.backUp(new Date('1990-01-01')));
    const { number } = await restored.claim();
    const batch = await batchOf(restored, 'a.csv');
    expect(await restored.exported({ batch: String(batch) })).toEqual([number]);
  });

  test('a batch that was unwritten at the backup is held too', async ({ site }) => {
    const { number } = await site.claim();
    await commandsOn(site.backend).planExport({ org: site.org });
    const backup = await site.backUp();
    await site.export('lost.csv');

    const restored = await site.restore(backup);
    await expect(restored.export('a.csv')).rejects.toThrow('batch 1 and later');
    await expect(restored.exported(paid(site, 'lost.csv'))).rejects.toThrow('ENOENT');
    expect(await (await site.restore(backup)).exported({ nonePaid: true })).toEqual([number]);
  });

  test('the hold outlasts a second backup and restore, and a file that is left out', async ({ site }) => {
    const [first, second, unpaid] = [await site.claim(), await site.claim(), await site.claim()];
    const backup = await site.backUp();
    await site.export('1.csv', { claims: [first.number] });
    await site.export('2.csv', { claims: [second.number] });

    const restored = await site.restore(await (await site.restore(backup)).backUp());
    await expect(restored.export('a.csv', paid(site, '2.csv'))).rejects.toThrow('no file has batch 1');
    await expect(restored.export('a.csv')).rejects.toThrow('2 approved claims held');
    expect(await restored.exported(paid(site, '1.csv'))).toEqual([unpaid.number]);
  });

  test('a lost line that is entered again gets a notice, and no other does', async ({ site }) => {
    const backup = await site.backUp();
    const lost = await site.claim([{ amount: 88.5 }]);
    await site.export('lost.xlsx');
    const restored = await site.restore(backup);
    await restored.export(undefined, paid(site, 'lost.xlsx'));

    const again = await restored.claim([
      { amount: 88.51 },
      { amount: 88.5, category: 'other', overReason: 'Urgent courier' },
      { amount: 88.5, date: '2027-03-02' },
      { amount: 88.5, currency: 'USD', fxRate: 7 },
    ]);
    const noticesOf = ({ notices }) => notices.filter(({ kind }) => kind === 'alreadyPaid');
    expect(noticesOf(again)).toEqual([
      { kind: 'alreadyPaid', number: lost.number, lines: [again.lines[1].id] },
    ]);
    expect(noticesOf(await restored.claim([{ amount: 88.5 }], {}, [], '0005'))).toEqual([]);
    // Its approvers saw the notice.
    expect(await restored.exported()).toEqual([again.number]);
  });

  test('one that was entered before the files were given is paid only by name', async ({ site, printed }) => {
    const backup = await site.backUp();
    const lost = await site.claim([{ amount: 21 }, { amount: 22 }]);
    await site.export('lost.csv');
    const restored = await site.restore(backup);
    const batched = await restored.claim([{ amount: 21 }]);
    await restored.exported();
    const [again, other] = [await restored.claim([{ amount: 22 }]), await restored.claim()];

    expect(await restored.exported(paid(site, 'lost.csv'))).toEqual([other.number]);
    expect(printed()).toMatch(
      new RegExp(
        `Warning: ${batched.number}, .* already paid in ${lost.number}[^]*Left out.*${again.number}`,
      ),
    );
    expect(await restored.exported({ claims: [again.number] })).toEqual([again.number]);
  });

  test('a file that turns up after its claim was batched again is reported', async ({ site, printed }) => {
    const { number } = await site.claim();
    const backup = await site.backUp();
    await site.export('lost.csv');
    const restored = await site.restore(backup);
    const batch = await batchOf(restored, 'a.csv', { nonePaid: true });
    await restored.export(undefined, paid(site, 'lost.csv'));
    expect(printed()).toContain(`${number} is in batch ${batch} and also in the file of batch 1`);
  });

  test('a file is read as a spreadsheet saves it, and a wrong one lifts no hold', async ({
    site,
    printed,
  }) => {
    await site.claim([{ amount: 1200 }]);
    const backup = await site.backUp();
    const [record] = recordsOf(await site.file('lost.csv'));
    const restored = await site.restore(backup);
    const other = await addSampleCompany(restored.backend);
    const give = async (text: string) => {
      await writeFile(site.path('given.csv'), text);
      return restored.export(undefined, paid(site, 'given.csv'));
    };
    const changed = (changes) => Papa.unparse([{ ...record, ...changes }]);

    await expect(give('code,name\n0004,Chen')).rejects.toThrow('not an export of claims');
    await expect(give('')).rejects.toThrow('hold no claims');
    await expect(
      give((await readFile(site.path('lost.csv'), 'utf8')).replace(/2027-03-01[^]*/, '')),
    ).rejects.toThrow('row 2, column date');
    await expect(give(changed({ date: '3/1/2027' }))).rejects.toThrow('may be 2027-01-03 or 2027-03-01');
    await expect(give(changed({ employeeEmail: `employee@${other.code}.example.com` }))).rejects.toThrow(
      'another organisation',
    );
    await expect(restored.export(undefined, paid(site, 'missing.csv'))).rejects.toThrow('missing.csv');
    await expect(restored.export('a.csv')).rejects.toThrow('1 approved claim held');

    printed();
    const saved = changed({ employeeCode: '4', date: '2027/3/1', amount: '1,200' });
    await give(`Paid on 5 March${','.repeat(22)}\r\n${saved}\r\nTotal${','.repeat(17)}1200\r\n`);
    expect(printed()).toMatch(/^1 claim marked.*\nThe hold after the restore is lifted/);
  });
});
