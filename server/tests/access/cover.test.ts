/** Cover is the one right that comes and goes with the clock, so every route is tried before, during and after it. */
import { expect } from 'vitest';
import { secondServer } from '../accounts/fixtures';
import { goAway, test } from '../approving/away-fixtures';
import { inboxOf, outcome, statusFor } from '../requests/fixtures';
import { pathOf } from '../support/client';
import { callOf, expectations } from './routes';
import { setScene } from './scene';

const routesOf = (access: string) =>
  Object.keys(expectations).filter((route) => expectations[route].access === access);
const isRead = (route: string) => route.startsWith('GET');

test('a cover reaches what waits for the approver during the period, and nothing before, after or besides', async ({
  server,
  march,
}) => {
  const scene = await setScene(server);
  const { company, approver, owner, drafts, pending, returned, approved } = scene;
  const cover = (await secondServer(server)).as(await company.as('head'));
  const send = (route: string) => {
    const { method, path, body, headers } = callOf(route, scene);
    return cover.call(method, path, body, headers);
  };
  async function expectAll(routes: string[], expected: string) {
    expect(routes.length).toBeGreaterThan(0);
    for (const route of routes) expect([route, outcome(await send(route))]).toEqual([route, expected]);
  }
  async function expectNoAccess() {
    await expectAll(routesOf('approver'), '404 notFound');
    for (const route of routesOf('own').filter(isRead)) {
      const shown = JSON.stringify((await send(route)).body);
      for (const secret of scene.secrets) expect(shown, route).not.toContain(secret);
    }
    expect([await inboxOf(cover, 'tab=done'), await inboxOf(cover, 'q=Confidential')]).toEqual([[], []]);
    expect((await cover.get('/me')).badges.approvals).toBe(0);
  }

  await goAway(approver, cover);
  await march(7, '23:00:00');
  await expectNoAccess();

  await march(8, '00:00:00');
  await expectAll(routesOf('approver').filter(isRead), '200');
  expect(await inboxOf(cover)).toEqual([pending.trip.id, pending.expense.id, pending.leave.id]);
  for (const request of [drafts, returned, approved].flatMap(Object.values))
    expect(await statusFor(cover, request)).toBe(404);
  for (const route of routesOf('owner').filter((route) => !expectations[route].reverified))
    expect([route, outcome(await send(route))]).toEqual([route, expect.stringMatching(/^40[34] /)]);
  await cover.ok('POST', `${pathOf(pending.expense)}/comments`, { text: 'Who else came?' });
  await owner.ok('POST', `${pathOf(pending.expense)}/comments`, { text: 'Nobody' });
  await owner.ok('POST', `${pathOf(pending.leave)}/remind`);
  await approver.act(pending.trip, 'approve');
  expect(await statusFor(cover, pending.trip)).toBe(200);

  await march(13, '00:00:00');
  await expectNoAccess();
  expect(await company.mailTo('head')).toEqual([]);
});

test('a cover who decided keeps that request and its receipts', async ({
  march,
  manager,
  employee,
  admin,
}) => {
  await march(9);
  await goAway(manager, admin);
  const claim = await admin.act(await employee.submitClaim(), 'return', 'Whose lunch?');
  await employee.act(claim, 'submit');
  await march(13);
  expect([await inboxOf(admin), await inboxOf(admin, 'tab=done')]).toEqual([[], [claim.id]]);
  expect((await admin.reload(claim)).allowed).not.toContain('approve');
  expect(outcome(await admin.call('GET', `/files/${claim.files[0].id}`))).toBe('200');
});

test('a cover who is replaced by another loses access at once', async ({
  march,
  manager,
  employee,
  admin,
  hr,
}) => {
  await march(9);
  await goAway(manager, admin);
  const [waiting, decided] = [
    await employee.submitTrip(),
    await manager.act(await employee.submitTrip(), 'approve'),
  ];
  await goAway(manager, hr);
  expect([await statusFor(admin, waiting), await statusFor(admin, decided)]).toEqual([404, 404]);
  expect([await statusFor(hr, waiting), await statusFor(hr, decided)]).toEqual([200, 404]);
  expect((await admin.get('/me')).isApprover).toBe(false);
});
