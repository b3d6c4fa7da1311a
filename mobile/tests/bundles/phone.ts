/** The Android bundle, running in Hermes, with its network calls sent to a real server. */
import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import { lowerSyntax } from './lower-syntax';
import { hermesTool } from './tools';

const patienceMs = 60_000;

async function deviceScript() {
  const entryPoints = [join(import.meta.dirname, 'device/index.js')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  return `(function () {${lowerSyntax(outputFiles[0].text)}\n})()`;
}

async function send(url: string, init: RequestInit) {
  const response = await fetch(url, init);
  return {
    status: response.status,
    body: await response.text(),
    headers: Object.fromEntries(response.headers),
  };
}

const hostCalls = {
  fetch: ({ url, method, headers, bytes }) =>
    send(url, { method, headers, body: bytes && Buffer.from(bytes) }),

  /** As expo-file-system does on Android: the file alone, or a form with the parameters before it. */
  upload({ url, httpMethod: method, headers, uploadType, fieldName, mimeType, parameters, name, bytes }) {
    const file = new File([Buffer.from(bytes)], name, { type: mimeType });
    if (uploadType === 0) return send(url, { method, headers, body: file });
    const form = new FormData();
    for (const [key, value] of Object.entries<string>(parameters ?? {})) form.append(key, value);
    form.append(fieldName ?? name, file);
    return send(url, { method, headers, body: form });
  },
};

/** The prompt reads a line at a time, and only ASCII safely. */
const literal = (value: unknown) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

type Name = string | RegExp;

/** `bundle` has been through `lowerSyntax`. Any error that the app throws or logs fails the step under way. */
export async function switchOnPhone(bundle: string, config: object) {
  const hermes = spawn(hermesTool('hermes-engine-cli', 'hermes'), [], { stdio: ['pipe', 'pipe', 'inherit'] });
  const lines = createInterface({ input: hermes.stdout })[Symbol.asyncIterator]();
  const replies: object[] = [];

  async function turn(command: string, ...args: unknown[]) {
    hermes.stdin.write(`turn(${literal({ command, args, replies: replies.splice(0) })})\n`);
    let line = '';
    while (!line.startsWith('turn:')) {
      const next = await lines.next();
      if (next.done || next.value.includes('Uncaught')) throw new Error(`Hermes failed: ${next.value}`);
      line = next.value;
    }
    const { calls, errors, result } = JSON.parse(line.slice('turn:'.length));
    if (errors.length > 0) throw new Error(errors.join('\n'));
    for (const { id, name, argument } of calls) {
      hostCalls[name](argument).then(
        (value) => replies.push({ id, value }),
        (error) => replies.push({ id, error: String(error) }),
      );
    }
    return result;
  }

  /** Waits for a view with that accessible name. Of several, the last is the one on top. */
  async function find(name: Name, kind?: string) {
    for (const deadline = Date.now() + patienceMs; ; await pause(10)) {
      const views = await turn('readScreen');
      const found = views.findLast(
        (view) =>
          (!kind || view.kind === kind) &&
          (typeof name === 'string' ? view.name === name : name.test(view.name)),
      );
      if (found) return found;
      if (Date.now() > deadline)
        throw new Error(`No ${name} among:\n${views.map((view) => `${view.kind}: ${view.name}`).join('\n')}`);
    }
  }

  /** Looks again if the view has gone meanwhile. */
  async function operate(command: string, name: Name, kind: string, ...args: unknown[]) {
    while (!(await turn(command, (await find(name, kind)).tag, ...args)));
  }

  hermes.stdin.write(`(0, eval)(${literal(await deviceScript())})\n`);
  return {
    start: () => turn('launch', config, bundle),
    see: (name: Name) => find(name),
    press: (name: Name) => operate('press', name, 'control'),
    type: (name: Name, text: string) => operate('type', name, 'field', text),
    offerPhoto: (jpeg: Buffer) => turn('offerPhoto', [...jpeg]),
    switchOff: () => void hermes.kill(),
  };
}
