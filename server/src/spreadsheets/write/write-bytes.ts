import type { Writable } from 'node:stream';

/** Resolves once the stream has passed the bytes on, which is what makes a fast writer wait. */
export function writeBytes(stream: Writable, bytes: Uint8Array): Promise<void> {
  return new Promise((resolve, reject) =>
    stream.write(bytes, (error) => (error ? reject(error) : resolve())),
  );
}
