/** What an OFD's pages share: pictures, styles and reusable drawings, by id. */
import { posix } from 'node:path';
import sharp from 'sharp';
import type { OfdPart } from './ofd';
import { type XmlElement, descendants, select, textAt } from './xml';

export interface OfdResources {
  /** As PNG. Undefined for one that we cannot decode, such as JBIG2. */
  picture: (id: string | undefined) => Promise<Buffer | undefined>;
  /** A style, then those that it is based on. */
  styles: (id: string | undefined) => XmlElement[];
  drawing: (id: string | undefined) => XmlElement | undefined;
}

const mostPixels = 25_000_000;
const drawnSide = 2400;

export function resourcesOf(document: OfdPart, page: OfdPart): OfdResources {
  const lists = [
    ...['//PublicRes', '//DocumentRes'].flatMap((path) =>
      select(document.root, path).map(({ text }) => document.partAt(text)),
    ),
    ...select(page.root, 'PageRes').map(({ text }) => page.partAt(text)),
  ].filter((list) => list !== undefined);

  function find(name: string, id: string | undefined): { list: OfdPart; element: XmlElement } | undefined {
    return lists
      .flatMap((list) => descendants(list.root, name).map((element) => ({ list, element })))
      .find(({ element }) => id !== undefined && element.attributes.ID === id);
  }

  function styles(id: string | undefined, depth = 0): XmlElement[] {
    const style = depth < 8 ? find('DrawParam', id)?.element : undefined;
    return style ? [style, ...styles(style.attributes.Relative, depth + 1)] : [];
  }

  async function picture(id: string | undefined): Promise<Buffer | undefined> {
    const found = find('MultiMedia', id);
    if (!found) return undefined;
    const { list, element } = found;
    const name = textAt(element, 'MediaFile') ?? '';
    const bytes = list.bytesAt(posix.join(list.root.attributes.BaseLoc ?? '', name)) ?? list.bytesAt(name);
    if (!bytes?.length) return undefined;
    return sharp(bytes, { limitInputPixels: mostPixels })
      .resize(drawnSide, drawnSide, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .png()
      .toBuffer()
      .catch(() => undefined);
  }

  return { picture, styles, drawing: (id) => find('CompositeGraphicUnit', id)?.element };
}
