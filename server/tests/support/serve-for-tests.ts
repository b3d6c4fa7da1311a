/** Runs the test server until it is ended, with its `Control` on a second loopback port. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { json } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { select } from './store';
import { keepAliveTimeout, startTestServer } from './test-server';

const { values } = parseArgs({
  options: { web: { type: 'string' }, port: { type: 'string', default: '0' } },
});
const server = await startTestServer({
  webFolder: values.web && resolve(values.web),
  port: Number(values.port),
});

const inTurn = pLimit(1);

/** Holds back what is queued for others: a whole suite shares this server, and leaves mail that nobody reads. */
async function mailTo(email: string) {
  await select(
    server.backend,
    `update jobs set state = case when email = '${email}' then 'ready' else 'held' end
     from notifications join employees on employees.id = employee_id
     where kind = 'requestMail' and state in ('ready', 'held') and key = notifications.id::text`,
  );
  return server.control.mailTo(email);
}

const control = { ...server.control, mailTo: (email: string) => inTurn(mailTo, email) };

const controlServer = createServer({ keepAliveTimeout }, async (request, response) => {
  try {
    const answer = await control[request.url.slice(1)](...((await json(request)) as unknown[]));
    response.end(JSON.stringify(answer ?? null));
  } catch (error) {
    response.writeHead(500).end(error.stack);
  }
}).listen(0, '127.0.0.1');
await once(controlServer, 'listening');

const controlUrl = `http://127.0.0.1:${(controlServer.address() as AddressInfo).port}`;
console.log(JSON.stringify({ url: server.url, controlUrl }));

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
process.exit(0);
