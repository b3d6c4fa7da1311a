/** An OFD page redrawn as a PDF, so that one engine shows and reads both. Seals inside signatures are left out. */
import { drawText, fitText } from '../../pdf/text';
import { writePdf } from '../../pdf/write-pdf';
import type { Ofd, OfdPart } from './ofd';
import { type OfdResources, resourcesOf } from './ofd-resources';
import { type XmlElement, descendants, select, textAt } from './xml';

interface Canvas {
  pdf: PDFKit.PDFDocument;
  resources: OfdResources;
  /** The object itself, then the styles that it inherits. */
  styles: XmlElement[];
  depth: number;
}

const pointsPerMillimetre = 72 / 25.4;
const a4 = '0 0 210 297';
const deepestDrawing = 8;
/** OFD's path operators that SVG spells otherwise. */
const svgOperators: Record<string, string> = { S: 'M', B: 'C', C: 'Z' };

function numbersIn(text: string | undefined): number[] {
  return (text?.trim().split(/\s+/) ?? []).map(Number).filter(Number.isFinite);
}

function colourOf({ styles }: Canvas, name: string): [number, number, number] | undefined {
  const value = styles.flatMap((style) => select(style, name))[0]?.attributes.Value;
  const channels = value
    ?.trim()
    .split(/\s+/)
    .map((channel) => Number(channel.replace('#', '0x')));
  if (!channels?.every(Number.isFinite)) return undefined;
  const [first = 0, second = first, third = first, black] = channels;
  const fromInk = (ink: number): number => Math.max(0, 255 - ink - (black ?? 0));
  return black === undefined ? [first, second, third] : [fromInk(first), fromInk(second), fromInk(third)];
}

/** The steps from each character to the next, where `g 3 1.5` is 1.5 three times. */
function stepsIn(text: string | undefined, most: number): number[] {
  const expanded = text?.replace(/g\s+(\d+)\s+(\S+)/g, (_, count: string, step: string) =>
    `${step} `.repeat(Math.min(Number(count), most)),
  );
  return numbersIn(expanded);
}

function drawCharacters(canvas: Canvas, object: XmlElement): void {
  const { pdf } = canvas;
  const face = { size: Number(object.attributes.Size) || 3, weight: 'Regular' } as const;
  pdf.fillColor(colourOf(canvas, 'FillColor') ?? 'black');
  for (const { attributes, text } of select(object, 'TextCode')) {
    const characters = [...text.replace(/[\r\n\t]/g, '')];
    const across = stepsIn(attributes.DeltaX, characters.length);
    const down = stepsIn(attributes.DeltaY, characters.length);
    let [x, y] = [Number(attributes.X) || 0, Number(attributes.Y) || 0];
    characters.forEach((character, index) => {
      const line = fitText(pdf, character, face);
      drawText(pdf, line, face, x, y);
      x += across[index] ?? across.at(-1) ?? (down.length > 0 ? 0 : line.width);
      y += down[index] ?? down.at(-1) ?? 0;
    });
  }
}

function drawPath(canvas: Canvas, object: XmlElement): void {
  const { pdf, styles } = canvas;
  const fill = object.attributes.Fill === 'true' ? colourOf(canvas, 'FillColor') : undefined;
  const stroke =
    object.attributes.Stroke === 'false' ? undefined : (colourOf(canvas, 'StrokeColor') ?? 'black');
  const path = textAt(object, 'AbbreviatedData')?.replace(
    /[SBC]/g,
    (operator) => svgOperators[operator] ?? '',
  );
  if (!path || !(fill ?? stroke)) return;
  pdf.lineWidth(Number(styles.find((style) => style.attributes.LineWidth)?.attributes.LineWidth) || 0.353);
  const rule = object.attributes.Rule === 'Even-Odd' ? 'even-odd' : 'non-zero';
  if (fill && stroke) pdf.path(path).fillAndStroke(fill, stroke, rule);
  else if (fill) pdf.path(path).fill(fill, rule);
  else pdf.path(path).stroke(stroke);
}

async function drawObject(outer: Canvas, object: XmlElement): Promise<void> {
  const { pdf, resources, depth } = outer;
  const { Boundary, CTM, DrawParam, ResourceID, Visible, Alpha } = object.attributes;
  if (Visible === 'false' || depth > deepestDrawing) return;
  const styles = [object, ...resources.styles(DrawParam), ...outer.styles];
  const canvas = { ...outer, styles, depth: depth + 1 };
  const [x = 0, y = 0, width = 1, height = 1] = numbersIn(Boundary);
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = numbersIn(CTM);
  pdf.save().translate(x, y).transform(a, b, c, d, e, f);
  if (Number(Alpha) >= 0) pdf.opacity(Number(Alpha) / 255);

  if (object.name === 'TextObject') drawCharacters(canvas, object);
  else if (object.name === 'PathObject') drawPath(canvas, object);
  else if (object.name === 'ImageObject') {
    const picture = await resources.picture(ResourceID);
    if (picture) pdf.image(picture, 0, 0, CTM ? { width: 1, height: 1 } : { width, height });
  } else {
    const drawing = object.name === 'CompositeObject' ? resources.drawing(ResourceID) : undefined;
    const members = drawing ? select(drawing, 'Content') : object.children;
    for (const member of members) await drawObject(canvas, member);
  }
  pdf.restore();
}

/** The page's templates, its own content, and then its stamps. */
function layersOf({ document }: Ofd, page: OfdPart, pageId: string | undefined): XmlElement[] {
  const templates = select(page.root, 'Template').flatMap(({ attributes }) => {
    const template = descendants(document.root, 'TemplatePage').find(
      (listed) => listed.attributes.ID === attributes.TemplateID,
    );
    return document.partAt(template?.attributes.BaseLoc) ?? [];
  });
  const index = document.partAt(textAt(document.root, 'Annotations'));
  const stamps = (index ? select(index.root, 'Page') : [])
    .filter(({ attributes }) => attributes.PageID === pageId)
    .flatMap((listed) => index?.partAt(textAt(listed, 'FileLoc')) ?? []);
  return [
    ...[...templates, page].flatMap(({ root }) => select(root, 'Content/Layer')),
    ...stamps.flatMap(({ root }) => select(root, 'Annot/Appearance')),
  ];
}

export function ofdAsPdf(ofd: Ofd, pages: Ofd['pages']): Promise<Buffer> {
  return writePdf(async (pdf) => {
    for (const { id, load } of pages) {
      const page = load();
      const box =
        textAt(page.root, 'Area/PhysicalBox') ?? textAt(ofd.document.root, '//PageArea/PhysicalBox');
      const [, , width = 210, height = 297] = numbersIn(box ?? a4);
      pdf.addPage({ size: [width * pointsPerMillimetre, height * pointsPerMillimetre], margin: 0 });
      pdf.scale(pointsPerMillimetre);
      const canvas = { pdf, resources: resourcesOf(ofd.document, page), styles: [], depth: 0 };
      for (const layer of layersOf(ofd, page, id)) await drawObject(canvas, layer);
    }
  });
}
