import { problemSchema, type Problem } from '@expense-approval/core/contracts/problem';
import { probeServer, reportReachable } from './connectivity';
import { credentialHeaders } from './session/credential';
import { createListeners } from './listeners';
import { type FileUpload, sendFile } from './send-file';
import { serverAddress } from './server-address';

const defaultTimeoutMs = 15_000;
const gatewayStatuses = [502, 503, 504];

/** The server answered, and refused. */
export class ApiProblem extends Error {
  constructor(readonly problem: Problem) {
    super(problem.title);
  }
}

/** No answer came, so the server may or may not have acted. */
export class Unreachable extends Error {
  constructor(readonly timedOut: boolean) {
    super(timedOut ? 'The server did not answer in time' : 'The server cannot be reached');
  }
}

/** Empty values are left out. */
export type Query = Record<string, string | number | boolean | null | undefined>;

interface CallOptions {
  body?: unknown;
  query?: Query;
  idempotencyKey?: string;
  /** The headers of a session other than the current one. */
  credential?: Record<string, string>;
  /** Sent in place of a body, with no deadline: its caller sees whether it moves. */
  upload?: FileUpload;
  /** Only finds out whether the server would answer, and hangs up if it does. */
  checkOnly?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

type Method = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const refusals = createListeners();

/** Tells when the server no longer knows this device's session. */
export const subscribeToSessionRefusal = refusals.subscribe;

function urlOf(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined || value === '' ? [] : [[name, String(value)]],
  );
  return `${serverAddress()}${path}${pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''}`;
}

async function exchange(
  method: Method,
  path: string,
  { body, query, idempotencyKey, credential, upload, checkOnly, timeoutMs, signal }: CallOptions,
): Promise<{ status: number; text: string }> {
  const headers = { ...(credential ?? credentialHeaders()) };
  if (body !== undefined) headers['content-type'] = 'application/json';
  if (idempotencyKey) headers['idempotency-key'] = idempotencyKey;

  // Hermes has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const deadline = upload ? undefined : setTimeout(abort, timeoutMs ?? defaultTimeoutMs);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    if (upload) return await sendFile(urlOf(path), upload, { headers, signal: controller.signal });
    const response = await fetch(urlOf(path, query), {
      method,
      headers,
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    });
    const { status } = response;
    if (!checkOnly || status >= 400) return { status, text: await response.text() };
    abort();
    return { status, text: '' };
  } catch (error) {
    if (signal?.aborted) throw error;
    const timedOut = controller.signal.aborted;
    // One slow call, or one broken upload, does not prove that the server is gone.
    if (timedOut || upload) void probeServer();
    else reportReachable(false);
    throw new Unreachable(timedOut);
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}

function problemIn(text: string, status: number): Problem {
  try {
    return problemSchema.parse(JSON.parse(text));
  } catch {
    // A proxy in front of the server answers in its own words.
    return { status, code: status === 413 ? 'tooLarge' : 'internal', title: `HTTP ${status}`, errors: [] };
  }
}

export async function callApi<Answer>(
  method: Method,
  path: string,
  options: CallOptions = {},
): Promise<Answer> {
  const sentAs = (options.credential ?? credentialHeaders()).authorization;
  const { status, text } = await exchange(method, path, options);
  const reached = !gatewayStatuses.includes(status);
  reportReachable(reached);
  if (!reached) throw new Unreachable(false);
  if (status < 400) return (text ? JSON.parse(text) : undefined) as Answer;

  const problem = problemIn(text, status);
  if (problem.code === 'unauthenticated' && sentAs === credentialHeaders().authorization) refusals.emit();
  throw new ApiProblem(problem);
}

/** For an image or a download. A browser sends its cookie by itself, and needs no headers. */
export function authorisedSource(
  path: string,
  query?: Query,
): { uri: string; headers?: Record<string, string> } {
  const { authorization } = credentialHeaders();
  const uri = urlOf(path, query);
  return authorization ? { uri, headers: { authorization } } : { uri };
}
