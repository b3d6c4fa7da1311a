import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { mimeOf, pdfMime } from './file-types';
import type { SizedFile } from './types';

export const receiptSources = ['camera', 'library', 'files'] as const;
export type ReceiptSource = (typeof receiptSources)[number];

function picturesIn({ assets }: ImagePicker.ImagePickerResult): SizedFile[] {
  return (assets ?? []).map(({ uri, mimeType, fileSize = 0 }) => ({
    uri,
    mime: mimeType || 'image/jpeg',
    bytes: fileSize,
  }));
}

async function takePhoto(): Promise<SizedFile[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return picturesIn(await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back }));
}

/** The system's picker hands over only what is chosen, so it needs no permission. */
async function pickPictures(room: number): Promise<SizedFile[]> {
  return picturesIn(
    await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
      // Otherwise iOS gives HEIC and HDR pictures as they are stored, and shrinking those can fail.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  );
}

async function pickDocuments(room: number): Promise<SizedFile[]> {
  // A phone filters by registered types, and OFD has none.
  const type = Platform.OS === 'web' ? ['image/*', pdfMime, '.ofd', '.xml'] : '*/*';
  const { assets } = await getDocumentAsync({ type, multiple: room > 1, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size = 0 }) => ({
    uri,
    mime: mimeOf(name, mimeType),
    bytes: size,
  }));
}

/** Empty when the user cancels. `room` is a hint to the picker, which a browser ignores. */
export function pickFiles(source: ReceiptSource, room: number): Promise<SizedFile[] | 'denied'> {
  return { camera: takePhoto, library: pickPictures, files: pickDocuments }[source](room);
}

/** The photo that the camera took while Android had ended the app. It is given once. */
export async function takePendingPhoto(): Promise<SizedFile | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? picturesIn(result)[0] : undefined;
}
