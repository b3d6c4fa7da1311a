import { selectReadableFile } from '../../storage/files/files';
import { type Actor, type Backend, reading } from '../backend';
import { notFound } from '../refusal';

export type ReadableFile = Awaited<ReturnType<typeof selectReadableFile>>[number];

export function findReadableFile(backend: Backend, reader: Actor, id: string): Promise<ReadableFile> {
  return reading(backend, reader, async (scope) => {
    const isFinance = (await backend.directories.at(scope, reader.revision)).isFinance(reader.id);
    const [found] = await selectReadableFile(scope, { id, readerId: reader.id, isFinance });
    if (!found) throw notFound();
    return found;
  });
}
