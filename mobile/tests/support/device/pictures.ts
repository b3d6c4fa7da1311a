/** The camera, the pickers and the image manipulator, on real files. */
import { randomUUID } from 'node:crypto';
import { File, Paths, pathOfUri } from './file-system';
import { device, permissionFor } from './state';

// Loaded once for all restarts, and only by tests that handle pictures.
const sharp = (path: string) => (globalThis.testSharp ??= jest.requireActual('sharp'))(path);

async function pick() {
  const assets = device.picked.splice(0).map((file) => {
    const { size } = new File(file.uri);
    return { ...file, size, fileSize: size };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: async () => permissionFor('camera'),
  requestMediaLibraryPermissionsAsync: async () => permissionFor('library'),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
};

export const documentPicker = { getDocumentAsync: pick };

function manipulate(source: string | { path: string }, size?: { width: number; height: number }) {
  const path = typeof source === 'string' ? pathOfUri(source) : source.path;
  return {
    resize: (to) => manipulate({ path }, to),
    release() {},
    async renderAsync() {
      await device.beforeDecoding();
      const { width, height } = size ?? (await sharp(path).metadata()).autoOrient;
      async function saveAsync({ format, compress }) {
        const file = new File(Paths.cache, `${randomUUID()}.${format}`);
        const resized = sharp(path).autoOrient().resize(width, height, { fit: 'fill' });
        await resized.toFormat(format, { quality: Math.round(compress * 100) }).toFile(file.path);
        return { uri: file.uri, width, height };
      }
      return { path, width, height, saveAsync, release() {} };
    },
  };
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};
