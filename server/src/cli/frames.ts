import type { Readable, Writable } from 'node:stream';
import { deserialize, serialize } from 'node:v8';
import { writeBytes } from '../spreadsheets/write/write-bytes';

const lengthBytes = 4;

export function writeFrame(stream: Writable, value: unknown): Promise<void> {
  const body = serialize(value);
  const length = Buffer.alloc(lengthBytes);
  length.writeUInt32BE(body.length);
  return writeBytes(stream, Buffer.concat([length, body]));
}

export async function* readFrames<Frame>(stream: Readable): AsyncGenerator<Frame> {
  let chunks: Buffer[] = [];
  let held = 0;
  let bodyBytes: number | undefined;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    held += chunk.length;
    while (held >= (bodyBytes ?? lengthBytes)) {
      const bytes = Buffer.concat(chunks);
      const part = bytes.subarray(0, bodyBytes ?? lengthBytes);
      chunks = [bytes.subarray(part.length)];
      held -= part.length;
      if (bodyBytes === undefined) {
        bodyBytes = part.readUInt32BE();
      } else {
        bodyBytes = undefined;
        yield deserialize(part) as Frame;
      }
    }
  }
}
