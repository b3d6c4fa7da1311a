/** React Native's `fetch`, which sends a form's files from their addresses, over Node's. */
import { readFileSync } from 'node:fs';
import { pathOfUri } from './file-system';
import { device } from './state';

const { fetch: nodeFetch, FormData: NodeFormData } = globalThis;

function sendable(body: any) {
  if (!body?.getParts) return body;
  const form = new NodeFormData();
  for (const { fieldName, string, uri, type, name } of body.getParts()) {
    if (uri) form.append(fieldName, new Blob([readFileSync(pathOfUri(uri))], { type }), name);
    else form.append(fieldName, string);
  }
  return form;
}

async function deviceFetch(url: string, init: any = {}) {
  // The app gives every call a deadline. A test's own client gives none, and is not on the phone.
  if (!init.signal) return nodeFetch(url, init);
  const call = {
    method: init.method ?? 'GET',
    path: url.replace(/^\w+:\/\/[^/]+/, ''),
    headers: init.headers ?? {},
  };
  device.calls.push(call);
  if (!device.connected) throw new TypeError('Network request failed');
  const send = () => nodeFetch(url, { ...init, body: sendable(init.body) });
  const { run } = device;
  const reply = device.intercept ? device.intercept(call, send) : send();
  return reply.finally(() => device.run === run || new Promise(() => {}));
}

export function installNetwork() {
  const FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  Object.assign(globalThis, { fetch: deviceFetch, FormData });
}
