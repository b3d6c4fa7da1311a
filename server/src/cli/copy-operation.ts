import type { Backend } from '../services/backend';
import { copyWhileRunning, hasRoomForCopy } from '../storage/live-copy';
import { embeddedFolder } from '../storage/open';

/** Copies a server's embedded database into another data folder. False when the disk has no room for that. */
export async function run({ database, dataFolder }: Backend, target: string): Promise<boolean> {
  if (!(await hasRoomForCopy(embeddedFolder(dataFolder)))) return false;
  await copyWhileRunning(database, embeddedFolder(dataFolder), embeddedFolder(target));
  return true;
}
