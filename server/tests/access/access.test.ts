import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { problemSchema } from '@expense-approval/core/contracts/problem';
import { afterAll, describe, expect } from 'vitest';
import { secondServer } from '../accounts/fixtures';
import { select } from '../support/store';
import { outcome, test as base } from '../requests/fixtures';
import { password } from '../support/sample-company';
import { spoilt } from './bad-input';
import { callOf, entitledTo, expectations, registeredRoutes, usesUpScene } from './routes';
import { type Scene, setScene } from './scene';

const routes = await registeredRoutes();
const covered = [...routes.keys()].filter((route) => route in expectations);
const figures = { routes: routes.size, outsiderCalls: 0, refused: 0, badCalls: 0, badCallsRefused: 0 };

/** Calls go to a server that has a web build too, and whose rate limits start afresh for each route. */
const test = base.extend<{ sharedScene: Scene; send: (client, method, call) => Promise<any> }>({
  sharedScene: [async ({ server }, use) => use(await setScene(server)), { scope: 'file' }],
  send: async ({ server }, use) => {
    const webFolder = join(server.backend.dataFolder, 'web');
    await mkdir(webFolder, { recursive: true });
    await writeFile(join(webFolder, 'index.html'), 'shell');
    const { as } = await secondServer(server, {}, { webFolder });
    await use((client, method, { path, body, headers }) => as(client).call(method, path, body, headers));
  },
});

/** Every row that is the owner's, from each table that has an owner or hangs from a request. */
async function recordsOf({ backend }, { owner }: Scene) {
  const tables = await select(
    backend,
    `select table_name, column_name from information_schema.columns where table_schema = 'public'
       and column_name in ('employee_id', 'owner_id', 'request_id') order by 1, 2`,
  );
  const mine = `(select id from requests where employee_id = '${owner.id}' union select '${owner.id}')`;
  const rows = tables.map(
    (table) => `select t::text as row from ${table.table_name} t where ${table.column_name} in ${mine}`,
  );
  return select(backend, `${rows.join(' union ')} order by 1`);
}

function expectedFor(route: string, outsider: string) {
  const { access, answer, forAnyFinance } = expectations[route];
  if (access !== 'public' && (outsider === 'nobody' || outsider === 'deactivated user'))
    return '401 unauthenticated';
  if (forAnyFinance && outsider === "another organisation's finance") return '200';
  return (
    answer ?? (access === 'public' || access === 'own' ? expect.stringMatching(/^20\d$/) : '404 notFound')
  );
}

test('every route has an expectation, and every expectation a route', () => {
  expect([...routes.keys()].sort()).toEqual(Object.keys(expectations).sort());
});

describe.each(covered)('%s', (route) => {
  test('shows outsiders nothing of the owner’s, lets them change nothing, and works for whom it is meant', async ({
    server,
    sharedScene,
    send,
  }) => {
    const scene = usesUpScene(route) ? await setScene(server) : sharedScene;
    for (const client of expectations[route].reverified
      ? [scene.owner, ...Object.values(scene.outsiders)]
      : []) {
      await client.call('POST', '/auth/reverify', { password });
    }
    const before = await recordsOf(server, scene);
    for (const [outsider, client] of Object.entries(scene.outsiders)) {
      const call = callOf(route, scene);
      const answer = await send(client, call.method, call);
      expect([outsider, outcome(answer)]).toEqual([outsider, expectedFor(route, outsider)]);
      const secrets = [...scene.secrets, ...(outsider.startsWith('another') ? scene.companySecrets : [])];
      for (const secret of secrets) expect(JSON.stringify(answer.body), outsider).not.toContain(secret);
      figures.outsiderCalls++;
      if (answer.status >= 400) figures.refused++;
    }
    expect(await recordsOf(server, scene)).toEqual(before);

    if (expectations[route].access === 'public') return;
    const call = callOf(route, scene);
    expect(outcome(await send(entitledTo(route, scene), call.method, call))).toMatch(/^20\d$/);
  });

  test('answers malformed and oversized input with a clear refusal', async ({ sharedScene: scene, send }) => {
    const call = callOf(route, scene);
    const unclear = [];
    for (const bad of spoilt(call, routes.get(route))) {
      const { status, body, headers } = await send(entitledTo(route, scene), call.method, bad);
      const isProblem =
        headers.get('content-type')?.startsWith('application/problem+json') &&
        problemSchema.safeParse(body).success;
      // A refusal for want of a session, or for haste, would mean that the input was never looked at.
      const refused =
        status < 500 && isProblem && !['unauthenticated', 'tooManyRequests'].includes(body.code);
      if (!refused && !(bad.tolerable && status < 300)) unclear.push(`${bad.name}: ${status}`);
      figures.badCalls++;
      if (refused) figures.badCallsRefused++;
    }
    expect(unclear).toEqual([]);
  });
});

afterAll(() => {
  const { routes, outsiderCalls, refused, badCalls, badCallsRefused } = figures;
  process.stdout.write(
    `Access test: ${routes} routes; ${outsiderCalls} calls by outsiders, ${refused} refused; ` +
      `${badCalls} malformed or oversized calls, ${badCallsRefused} refused.\n`,
  );
});
