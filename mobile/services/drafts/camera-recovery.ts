/** Android may end the app while the camera is open. The photo then comes to the app's next run. */
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { takePendingPhoto } from '../receipts/pick';
import { type PlaceFiles, attachFiles } from './attachments';
import { type Draft, draftFrom, isUntouched } from './draft';
import { DraftHandle } from './handle';
import type { DraftStore } from './store';
import { decodeDraft, encodeDraft } from './stored-format';

const photoSlot = '00000000-0000-4000-8000-000000000000';

interface CameraNote {
  /** Whole, since a form that nobody has typed in is stored nowhere else. */
  draft: string;
  /** Its values as JSON, with `photoSlot` where the photo's id goes. */
  withPhoto: string;
}

const keyOf = ({ userId }: DraftStore): string => `open-camera/${userId}`;

/** Notes on the device where the photo is to go, for as long as `openCamera` runs. */
export async function withCameraNoted<Type extends RequestType, Result>(
  store: DraftStore,
  { draft }: DraftHandle<Type>,
  place: PlaceFiles<Type>,
  openCamera: () => Promise<Result>,
): Promise<Result> {
  const note: CameraNote = {
    draft: encodeDraft(draft),
    withPhoto: JSON.stringify(place(draft.values, [photoSlot])),
  };
  // The camera is worth opening even if the note cannot be stored.
  await AsyncStorage.setItem(keyOf(store), JSON.stringify(note)).catch(() => undefined);
  return openCamera().finally(() => void AsyncStorage.removeItem(keyOf(store)).catch(() => undefined));
}

/** A draft that has changed since, on another device, is left as it is, and the photo goes into a copy. */
function handleFor(store: DraftStore, noted: Draft): DraftHandle {
  const stored = store.get(noted.id);
  if (stored && JSON.stringify(stored.draft.values) === JSON.stringify(noted.values)) return stored;
  const { type, values, uploadedFileIds, serverFiles } = noted;
  const conflict = isUntouched(noted) ? null : 'edited';
  return new DraftHandle(
    draftFrom({ id: randomUUID(), type, values, uploadedFileIds, serverFiles, conflict }),
  );
}

/** Answers the draft that has been given such a photo, if there was one. */
export async function attachPendingPhoto(store: DraftStore): Promise<Draft | undefined> {
  const text = await AsyncStorage.getItem(keyOf(store));
  if (!text) return undefined;
  await AsyncStorage.removeItem(keyOf(store));
  const note = JSON.parse(text) as CameraNote;
  const [noted, photo] = [decodeDraft(note.draft), await takePendingPhoto()];
  if (!noted || !photo) return undefined;

  const handle = handleFor(store, noted);
  void attachFiles(store, handle, [photo], (_values, [fileId = '']) =>
    JSON.parse(note.withPhoto.replaceAll(photoSlot, fileId)),
  );
  return handle.draft;
}
