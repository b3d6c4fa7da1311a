/** The native halves of expo-file-system, the picker and the image manipulator, on files in memory. */
import { callHost } from './event-loop';
import { randomUUID, SharedObject } from './expo-core';

const files = new Map();
const folders = new Set();
const offered = [];
const bare = (uri) => uri.replace(/\/$/, '');

class Entry extends SharedObject {
  constructor(uri) {
    super();
    this.uri = bare(uri);
  }

  validatePath() {}

  get exists() {
    return files.has(this.uri) || folders.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    folders.delete(this.uri);
    for (const uri of [...files.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) files.delete(uri);
  }
}

class FileSystemFile extends Entry {
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  get type() {
    return this.uri.endsWith('.jpg') ? 'image/jpeg' : '';
  }

  async bytes() {
    return Uint8Array.from(files.get(this.uri));
  }

  async copy(target) {
    files.set(target.uri, files.get(this.uri));
  }

  async move(target) {
    await this.copy(target);
    files.delete(this.uri);
    this.uri = target.uri;
  }
}

class FileSystemDirectory extends Entry {
  create() {
    folders.add(this.uri);
  }

  listAsRecords() {
    const inside = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => ({ uri, isDirectory: false }));
  }
}

class FileSystemUploadTask extends SharedObject {
  start(url, file, options) {
    return callHost('upload', { url, name: file.name, bytes: files.get(file.uri), ...options });
  }

  cancel() {}
}

function cache(folder, bytes) {
  const uri = `file:///cache/${folder}/${randomUUID()}.jpg`;
  folders.add(`file:///cache/${folder}`);
  files.set(uri, bytes);
  return uri;
}

/** Every attempt gives the picture back as it was. */
function manipulate(source) {
  const bytes = typeof source === 'string' ? files.get(source) : source.bytes;
  const size = { width: 3000, height: 4000 };
  const saveAsync = async () => ({ uri: cache('ImageManipulator', bytes), ...size });
  const context = {
    resize: () => context,
    renderAsync: async () => ({ ...size, bytes, saveAsync, release() {} }),
    release() {},
  };
  return context;
}

async function pick() {
  const assets = offered
    .splice(0)
    .map((bytes) => ({ uri: cache('ImagePicker', bytes), mimeType: 'image/jpeg', fileSize: bytes.length }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

/** Has the next picker answer with this JPEG. */
export const offerPhoto = (bytes) => void offered.push(bytes);

export const fileModules = {
  FileSystem: {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask,
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
  },
  ExpoImageManipulator: { manipulate },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: async () => ({ status: 'granted', granted: true }),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  },
};
