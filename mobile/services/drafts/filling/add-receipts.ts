import { Platform } from 'react-native';
import type { ReceiptSource } from '../../receipts/pick';
import type { SizedFile } from '../../receipts/types';
import type { DraftHandle } from '../handle';
import { addFiles } from '../index';
import { addLineForEach, roomForLines } from './receipt-lines';

/** iOS shows no camera while the last one is still sliding away. */
const cameraClosingMs = 700;

/**
 * Makes a line of each file, and answers how many there were. A phone's camera opens again after each shot,
 * until it is closed. A browser opens it only on a tap.
 */
export async function addReceipts(
  handle: DraftHandle<'expense'>,
  source: ReceiptSource | SizedFile[],
  baseCurrency: string,
): Promise<number> {
  const added = await addFiles(handle, source, roomForLines(handle.draft.values), (claim, fileIds) =>
    addLineForEach(claim, fileIds, baseCurrency),
  );
  const goesOn =
    added > 0 && source === 'camera' && Platform.OS !== 'web' && roomForLines(handle.draft.values) > 0;
  if (!goesOn) return added;
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, cameraClosingMs));
  return added + (await addReceipts(handle, source, baseCurrency));
}
