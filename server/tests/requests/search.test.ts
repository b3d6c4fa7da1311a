import { expect } from 'vitest';
import { idsOf, test } from './fixtures';

const finder = (client, path) => async (q) =>
  idsOf((await client.get(`${path}q=${encodeURIComponent(q)}`)).items);

test("one's own list and the inbox find a request by words in any order and spelling", async ({
  newcomer,
  manager,
}) => {
  const destinationCityId = await newcomer.idOf('cities', "Xi'an");
  const trip = await newcomer.submitTrip({ destinationCityId, hotelRate: 300, purpose: 'Café fit-out ＱＡ' });
  await manager.submitTrip();
  const serial = trip.number.slice(3);
  const fullWidth = trip.number.replace(/./g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
  const finding = [
    trip.number.slice(0, -1),
    `tr${serial}`,
    serial,
    fullWidth,
    'xian',
    'Xi’an',
    'ｘｉａｎ',
    'qa cafe',
    '西安 fitout',
    `${trip.number} café`,
  ];
  for (const found of [finder(newcomer, '/trips?'), finder(manager, '/approvals?')]) {
    for (const q of finding) expect(await found(q), q).toEqual([trip.id]);
    for (const q of [`EX-${serial}`, `${trip.number}0`, serial.slice(1), 'xian beijing'])
      expect(await found(q), q).toEqual([]);
  }
});

test("the inbox takes each word from the applicant's name or from the request", async ({
  employee,
  newcomer,
  manager,
}) => {
  const [trip, claim] = [await newcomer.submitTrip(), await newcomer.submitClaim()];
  await employee.submitTrip();
  const found = finder(manager, '/approvals?');
  expect(await found('Noe')).toEqual([trip.id, claim.id]);
  expect(await found('muller NOÉ')).toEqual([trip.id, claim.id]);
  expect(await found('beijing noe')).toEqual([trip.id]);
  expect(await found('noe chen')).toEqual([]);
  await manager.act(claim, 'return', 'No receipt');
  expect(await finder(manager, '/approvals?tab=done&')('lunch noe')).toEqual([claim.id]);
});

test('whoever decided an earlier round finds the request by what was last submitted', async ({
  employee,
  manager,
}) => {
  const returned = await manager.act(
    await employee.submitTrip({ purpose: 'Airship show' }),
    'return',
    'Why?',
  );
  const edited = await employee.save(
    'trip',
    await employee.tripFields({ purpose: 'Balloon fair' }),
    returned,
  );
  const decided = finder(manager, '/approvals?tab=done&');
  expect([await decided('airship'), await decided('balloon')]).toEqual([[returned.id], []]);
  await employee.act(await employee.act(edited, 'submit'), 'withdraw');
  expect([await decided('airship'), await decided('balloon')]).toEqual([[], [returned.id]]);
});
