/** The camera, the pickers and the image manipulator, on real files. */
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths, pathOfUri } from './file-system';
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
  __esModule: true,
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  requestCameraPermissionsAsync: async () => permissionFor('camera'),
  getPendingResultAsync: async () => (device.picked.length > 0 ? pick() : null),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
};

export const documentPicker = { getDocumentAsync: pick };

/** Holds its memory until it is released, and cannot be used afterwards. */
function bitmap<Shared extends object>(shared: Shared) {
  const { bitmaps } = device;
  const held = { ...shared, release: () => void bitmaps.delete(held) };
  bitmaps.add(held);
  return held;
}

function manipulate(source: string | { path: string }) {
  if (typeof source !== 'string' && !device.bitmaps.has(source)) throw new Error('The picture was released');
  const path = typeof source === 'string' ? pathOfUri(source) : source.path;
  let size: { width: number; height: number } | undefined;
  let band;
  const context = bitmap({
    crop({ originX: left, originY: top, width, height }) {
      band = { left, top, width, height };
      return context;
    },
    resize(to) {
      size = to;
      return context;
    },
    async renderAsync() {
      await device.beforeDecoding();
      const { width, height } = size ?? (await sharp(path).metadata()).autoOrient;
      async function saveAsync({ format, compress }) {
        const folder = new Directory(Paths.cache, 'ImageManipulator');
        folder.create({ idempotent: true });
        const file = new File(folder, `${randomUUID()}.${format}`);
        const upright = sharp(path).autoOrient();
        const resized = (band ? upright.extract(band) : upright).resize(width, height, { fit: 'fill' });
        await resized.toFormat(format, { quality: Math.round(compress * 100) }).toFile(file.path);
        return { uri: file.uri, width, height };
      }
      return bitmap({ path, width, height, saveAsync });
    },
  });
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};
