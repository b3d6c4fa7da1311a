/** Runs the test server until it is ended, with its `Control` on a second loopback port. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { json } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { keepAliveTimeout, startTestServer } from './test-server';

const { values } = parseArgs({
  options: { web: { type: 'string' }, port: { type: 'string', default: '0' } },
});
const server = await startTestServer({
  webFolder: values.web && resolve(values.web),
  port: Number(values.port),
});

const controlServer = createServer({ keepAliveTimeout }, async (request, response) => {
  try {
    const answer = await server.control[request.url.slice(1)](...((await json(request)) as unknown[]));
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
