import { XMLParser } from 'fast-xml-parser';
import { Unopenable } from '../unopenable';

/** Names have no namespace prefix, since every issuer picks its own. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
});

function elementsOf(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, '#text': _text, ...tag }) =>
    Object.entries(tag as Record<string, ParsedNode[]>).map(([name, content]) => ({
      name,
      attributes: attributes as XmlElement['attributes'],
      children: elementsOf(content),
      text: content.map((node) => node['#text'] ?? '').join(''),
    })),
  );
}

function decode(bytes: Uint8Array): string {
  const declared = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(new TextDecoder().decode(bytes.subarray(0, 100)));
  return new TextDecoder(declared?.[1]).decode(bytes);
}

export function parseXml(bytes: Uint8Array): XmlElement {
  try {
    const [root] = elementsOf(parser.parse(decode(bytes), true));
    if (root) return root;
  } catch {
    // Whatever the parser found, the remedy is the same.
  }
  throw new Unopenable('damaged');
}

/** Every element of that name below this one, in the document's order. */
export function descendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) => [
    ...(child.name === name ? [child] : []),
    ...descendants(child, name),
  ]);
}

/** The elements at a path such as `Party/Name`. With `//` before it, the path may start at any depth. */
export function select(element: XmlElement, path: string): XmlElement[] {
  const anywhere = path.startsWith('//');
  const steps = (anywhere ? path.slice(2) : path).split('/');
  return steps.reduce(
    (parents, name, index) =>
      parents.flatMap((parent) =>
        anywhere && index === 0
          ? descendants(parent, name)
          : parent.children.filter((child) => child.name === name),
      ),
    [element],
  );
}

/** The text at the first of the paths that has any. */
export function textAt(element: XmlElement, ...paths: string[]): string | undefined {
  return paths
    .flatMap((path) => select(element, path))
    .map(({ text }) => text.trim())
    .find(Boolean);
}
