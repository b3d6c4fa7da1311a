/** expo-file-system on a real folder. */
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { sendFromDevice } from './network';
import { device } from './state';

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export const pathOfUri = (uri: string) => uri.replace('file://', '');

class Entry {
  path: string;

  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === 'string' ? pathOfUri(part) : part.path)));
  }

  get uri() {
    return `file://${this.path}`;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  /** As on both phones: the folder must exist, and a refusal leaves no file. */
  static async downloadFileAsync(url: string, target: File, { headers, idempotent, signal }) {
    const response = await sendFromDevice(url, { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (signal?.aborted) throw new Error('The operation was aborted.');
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    fs.writeFileSync(target.path, bytes, { flag: idempotent ? 'w' : 'wx' });
    return target;
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }

  bytes() {
    return fs.promises.readFile(this.path);
  }

  /** As the system's uploader does it: the parameters, then the file. */
  async upload(url, { uploadType, fieldName, mimeType, parameters, headers, signal, onProgress }) {
    if (uploadType !== UploadType.MULTIPART) throw new Error('Only multipart uploads are stood in for');
    const part = (name, more = '') =>
      `--part\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`;
    const body = Buffer.concat([
      ...Object.entries(parameters).map(([name, value]) => Buffer.from(`${part(name)}${value}\r\n`)),
      Buffer.from(part(fieldName, `; filename="${this.name}"\r\nContent-Type: ${mimeType}`)),
      fs.readFileSync(this.path),
      Buffer.from('\r\n--part--\r\n'),
    ]);
    const init = {
      method: 'POST',
      headers: { ...headers, 'content-type': 'multipart/form-data; boundary=part' },
      body,
    };
    const response = await new Promise<Response>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      sendFromDevice(url, init).then(resolve, reject);
    });
    onProgress({ bytesSent: this.size, totalBytes: this.size });
    return { status: response.status, body: await response.text() };
  }

  async move(target: File) {
    await fs.promises.rename(this.path, target.path);
    this.path = target.path;
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  get document() {
    return new Directory(device.folder, 'document');
  },
  get cache() {
    return new Directory(device.folder, 'cache');
  },
};
