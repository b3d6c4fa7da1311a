import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { type SizedFile, pdfMime } from './types';

export const receiptSources = ['camera', 'library', 'pdf'] as const;
export type ReceiptSource = (typeof receiptSources)[number];

function picturesIn({ assets }: ImagePicker.ImagePickerResult): SizedFile[] {
  return (assets ?? []).map(({ uri, mimeType = '', fileSize = 0 }) => ({
    uri,
    mime: mimeType,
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
  const { assets } = await getDocumentAsync({ type: pdfMime, multiple: room > 1, base64: false });
  return (assets ?? []).map(({ uri, mimeType = pdfMime, size = 0 }) => ({
    uri,
    mime: mimeType,
    bytes: size,
  }));
}

/** Empty when the user cancels. `room` is a hint to the picker, which a browser ignores. */
export function pickFiles(source: ReceiptSource, room: number): Promise<SizedFile[] | 'denied'> {
  return { camera: takePhoto, library: pickPictures, pdf: pickDocuments }[source](room);
}

/** The photo that the camera took while Android had ended the app. It is given once. */
export async function takePendingPhoto(): Promise<SizedFile | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? picturesIn(result)[0] : undefined;
}
