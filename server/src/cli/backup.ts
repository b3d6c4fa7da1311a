import { writeArchive } from './archive';
import { CommandFailure } from './failure';
import { runOperation } from './run-operation';
import type { Settings } from './settings';
import { writeWholeFile } from './whole-file';

export async function backUp(settings: Settings, file: string): Promise<void> {
  const { records, files, missingFiles } = await writeWholeFile(file, (stream) =>
    writeArchive(stream, (add) => runOperation(settings, 'backup', null, { onPage: add })),
  );
  console.log(`Wrote ${records} records and ${files} files to ${file}.`);
  if (missingFiles.length > 0) {
    throw new CommandFailure(
      `The backup lacks ${missingFiles.length} of the store's files, such as ${missingFiles[0]}, because they are not in ${settings.dataFolder}. Check --data.`,
    );
  }
}
