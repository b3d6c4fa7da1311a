import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { type SizedFile, pdfMime } from './types';

export const receiptSources = ['camera', 'library', 'pdf'] as const;
export type ReceiptSource = (typeof receiptSources)[number];

async function pickPictures(source: 'camera' | 'library', room: number): Promise<SizedFile[] | 'denied'> {
  const permission = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!permission.granted) return 'denied';
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back })
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: room > 1, selectionLimit: room }));
  return (assets ?? []).map(({ uri, mimeType = '', fileSize = 0 }) => ({
    uri,
    mime: mimeType,
    bytes: fileSize,
  }));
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
  return source === 'pdf' ? pickDocuments(room) : pickPictures(source, room);
}
