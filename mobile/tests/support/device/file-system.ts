/** expo-file-system on a real folder. */
import * as fs from 'node:fs';
import { basename, extname, join } from 'node:path';
import { device } from './state';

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
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get type() {
    return (
      { '.jpg': 'image/jpeg', '.webp': 'image/webp', '.pdf': 'application/pdf' }[extname(this.path)] ?? ''
    );
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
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
