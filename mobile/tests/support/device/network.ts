/** The native half of Expo's `fetch`, over Node's. Bodies and forms are encoded by Expo, as on a phone. */
import { device } from './state';

const nodeFetch = globalThis.fetch;

/** What the app sends goes through here, so that a test can see it, refuse it or lose its reply. */
export async function sendFromDevice(url: string, init: RequestInit): Promise<Response> {
  const call = {
    method: init.method ?? 'GET',
    path: url.replace(/^\w+:\/\/[^/]+/, ''),
    headers: init.headers as Record<string, string>,
  };
  device.calls.push(call);
  if (!device.connected) throw new TypeError('Network request failed');
  const send = () => nodeFetch(url, init);
  const { run, testEnded } = device;
  const reply = device.intercept ? device.intercept(call, send, init.signal!) : send();
  const cutShort = testEnded.then(() => new Response('', { status: 500 }));
  return Promise.race([reply, cutShort]).finally(() => device.run === run || new Promise(() => {}));
}

class NativeResponse {
  received!: Response;

  addListener() {}

  get status() {
    return this.received.status;
  }

  text() {
    return this.received.text();
  }
}

class NativeRequest {
  private controller = new AbortController();

  constructor(private response: NativeResponse) {}

  async start(url, { method, headers }, body) {
    const { signal } = this.controller;
    const init = { method, headers: Object.fromEntries(headers), body, signal };
    this.response.received = await sendFromDevice(url, init);
  }

  cancel() {
    this.controller.abort();
  }
}

export function installNetwork() {
  globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
  // jest-expo leaves Node's FormData in place, and this patch out.
  const FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
  const expoFetch = jest.requireActual('expo/fetch').fetch;
  // The app gives every call a deadline. A test's own client gives none, and is not on the phone.
  const fetch = (url, init) => (init?.signal ? expoFetch : nodeFetch)(url, init);
  Object.assign(globalThis, { fetch, FormData });
}
