/** Ways to spoil a call that would otherwise succeed. */
import type { RouteOptions } from 'fastify';
import type { Call } from './routes';

export interface BadCall extends Call {
  name: string;
  /** The route may ignore or tolerate this, but must not fail on it. */
  tolerable?: boolean;
}

const nested = (depth: number) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

/** No field of any body takes these. */
const badValues = {
  NUL: 'a\0b',
  'half a surrogate pair': '\ud800',
  '10,000 characters': 'x'.repeat(10_000),
  'a huge number': 1e308,
  'a negative fraction': -0.001,
  'an object': { $gt: '' },
  '5,000 items': Array(5000).fill([]),
};

const badBodies = {
  'broken JSON': '{"version":',
  'bytes that are not text': Buffer.from([0xff, 0xfe, 0]),
  'a bare null': 'null',
  'a bare string': '"text"',
  'deep nesting': nested(100_000),
  'a prototype key': '{"__proto__":{"admin":true}}',
  'more than 1 MB': JSON.stringify({ padding: 'x'.repeat(1024 * 1024) }),
};

const badPathParts = ['%00', '%ff', '%ED%A0%80', "'%20or%201=1--", '..%2f..%2fsecret', 'x'.repeat(3000)];

const base64 = (text: string) => Buffer.from(text).toString('base64url');
const badQueryValues = [
  '%00',
  '%ff',
  '%25_%5C',
  "'",
  '-1',
  '1e309',
  '0000',
  '9'.repeat(20),
  'x'.repeat(3000),
  base64('[null,{}]'),
  base64('{}'),
];

/** The body with each of its values, at any depth, replaced in turn. */
function replacements(value: any, bad: unknown): [path: string, body: unknown][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => {
    const holding = (inner) => Object.assign(structuredClone(value), { [key]: inner });
    const deeper = replacements(value[key], bad).map(([path, inner]): [string, unknown] => [
      `${key}.${path}`,
      holding(inner),
    ]);
    return [[key, holding(bad)], ...deeper] as [string, unknown][];
  });
}

function* badBodiesOf(call: Call, needsBody: boolean): Generator<BadCall> {
  const raw = (name, body, type, tolerable = false) => ({
    ...call,
    name,
    tolerable,
    body: Buffer.from(body),
    headers: { 'content-type': type },
  });
  for (const type of [
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ]) {
    yield raw(type, 'a=1', type);
  }
  if (needsBody) yield { ...call, name: 'no body', body: undefined };
  if (call.body?.constructor === Object) {
    yield {
      ...call,
      name: 'a field that is not the caller’s to set',
      body: { ...call.body, status: 'approved' },
    };
    for (const [name, bad] of Object.entries(badValues)) {
      for (const [path, body] of replacements(call.body, bad))
        yield { ...call, name: `${name} in ${path}`, body };
    }
  }
  for (const [name, body] of Object.entries(badBodies)) {
    const isJson = /^a bare|^deep/.test(name);
    if (needsBody || !isJson) yield raw(name, body, 'application/json');
  }
}

export function* spoilt(
  call: Call & { method: string },
  { url, schema = {} }: RouteOptions,
): Generator<BadCall> {
  for (const [index, segment] of url.split('/').entries()) {
    if (!/^[:*]/.test(segment)) continue;
    for (const part of badPathParts) {
      // A device token, and an address within the web app, may be any text.
      const tolerable = segment === ':token' || segment === '*';
      yield {
        ...call,
        name: `${segment} = ${part.slice(0, 20)}`,
        path: call.path.split('/').with(index, part).join('/'),
        tolerable,
      };
    }
  }
  for (const key of Object.keys((schema.querystring as any)?.shape ?? {})) {
    for (const value of [...badQueryValues, `a&${key}=b`]) {
      yield {
        ...call,
        name: `?${key}=${value.slice(0, 20)}`,
        path: `${call.path}?${key}=${value}`,
        tolerable: true,
      };
    }
  }
  for (const key of Object.keys((schema.headers as any)?.shape ?? {})) {
    for (const value of ['\xff', 'x'.repeat(3000)])
      yield { ...call, name: `header ${key}`, headers: { [key]: value } };
  }
  const needsBody = (schema.body as any)?.safeParse(null).success === false;
  if (call.method !== 'GET') yield* badBodiesOf(call, needsBody);
}
