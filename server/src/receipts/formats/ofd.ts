/** OFD (GB/T 33190), China's page format: a zip of XML files that name each other. */
import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { limits } from '@expense-approval/core/limits';
import yauzl from 'yauzl';
import { Unopenable } from '../unopenable';
import { type XmlElement, descendants, parseXml, select, textAt } from './xml';

/** An XML file in the zip, which reaches the files that it names. */
export interface OfdPart {
  root: XmlElement;
  bytesAt: (location: string) => Uint8Array | undefined;
  partAt: (location: string | undefined) => OfdPart | undefined;
}

export interface Ofd {
  properties: XmlElement;
  document: OfdPart;
  pages: { id: string | undefined; load: () => OfdPart }[];
}

const mostEntries = 2000;

/** By lower-case path, since issuers are careless about case and slashes. */
type Entries = Map<string, Uint8Array>;

function pathFrom(folder: string, location: string): string {
  return posix.resolve(folder, location.trim().replaceAll('\\', '/')).toLowerCase();
}

async function unzip(bytes: Uint8Array): Promise<Entries> {
  const entries: Entries = new Map();
  let size = 0;
  try {
    // As text, a name that starts with a slash would be refused. None of these is written to a disk.
    const zip = await yauzl.fromBufferPromise(Buffer.from(bytes), { decodeStrings: false });
    for await (const entry of zip.eachEntry()) {
      // An entry never unpacks to more than the size that it declares.
      size += entry.uncompressedSize;
      if (size > limits.unpackedBytes || zip.entryCount > mostEntries)
        throw new Unopenable('tooLargeUnpacked');
      entries.set(
        pathFrom('/', entry.fileNameRaw.toString()),
        await buffer(await zip.openReadStreamPromise(entry)),
      );
    }
    return entries;
  } catch (error) {
    throw error instanceof Unopenable ? error : new Unopenable('damaged');
  }
}

function partIn(entries: Entries, path: string): OfdPart | undefined {
  const bytes = entries.get(path);
  if (!bytes) return undefined;
  const locate = (location: string): string => {
    const beside = pathFrom(posix.dirname(path), location);
    return entries.has(beside) ? beside : pathFrom('/', location);
  };
  return {
    root: parseXml(bytes),
    bytesAt: (location) => entries.get(locate(location)),
    partAt: (location) => (location ? partIn(entries, locate(location)) : undefined),
  };
}

function required(part: OfdPart | undefined): OfdPart {
  if (!part) throw new Unopenable('damaged');
  return part;
}

export async function openOfd(bytes: Uint8Array): Promise<Ofd> {
  const entry = partIn(await unzip(bytes), '/ofd.xml');
  if (!entry) throw new Unopenable('notAnInvoice');
  const document = required(entry.partAt(textAt(entry.root, 'DocBody/DocRoot')));
  const pages = select(document.root, 'Pages/Page').map(({ attributes }) => ({
    id: attributes.ID,
    load: () => required(document.partAt(attributes.BaseLoc)),
  }));
  if (pages.length === 0) throw new Unopenable('damaged');
  const properties = descendants(entry.root, 'CustomData').map((data) => ({
    ...data,
    name: data.attributes.Name ?? '',
  }));
  return { properties: { ...entry.root, children: properties }, document, pages };
}

function listedFiles({ document }: Ofd, list: string): Uint8Array[] {
  const index = document.partAt(textAt(document.root, list));
  return index ? descendants(index.root, 'FileLoc').flatMap(({ text }) => index.bytesAt(text) ?? []) : [];
}

export function attachmentsOf(ofd: Ofd): Uint8Array[] {
  return listedFiles(ofd, 'Attachments');
}

export function tagFilesOf(ofd: Ofd): Uint8Array[] {
  return listedFiles(ofd, 'CustomTags');
}

/** A tag, such as the invoice's number, holds no text but points at text on a page. This puts the text in. */
export function withTaggedText(ofd: Ofd, tags: XmlElement): XmlElement {
  const texts = new Map(
    ofd.pages
      .flatMap(({ load }) => descendants(load().root, 'TextObject'))
      .map((object) => [
        object.attributes.ID,
        select(object, 'TextCode')
          .map(({ text }) => text)
          .join(''),
      ]),
  );
  const fill = (tag: XmlElement): XmlElement => ({
    ...tag,
    text:
      select(tag, 'ObjectRef')
        .map(({ text }) => texts.get(text.trim()) ?? '')
        .join('') || tag.text,
    children: tag.children.map(fill),
  });
  return fill(tags);
}
