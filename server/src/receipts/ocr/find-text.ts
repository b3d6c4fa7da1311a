/** Where a picture has text. */
import { Image } from 'paddleocr';
import sharp, { type Region } from 'sharp';
import type { Picture } from '../page';
import type { Models } from './models';
import { type Quad, heightOf, lengthOf, median } from './quads';

/** The detector's time and memory follow the pixels that it looks at. */
const pixelsPerLook = 520_000;
const gridStep = 32;
/** In the detector's pixels. Below this it misses lines and runs them together. */
const legibleHeight = 13;

interface Look {
  quads: Quad[];
  /** The detector's pixels for each of the picture's. */
  scale: number;
}

async function look({ detector }: Models, { data, ...size }: Picture, region: Region): Promise<Look> {
  const scale = Math.min(Math.sqrt(pixelsPerLook / (region.width * region.height)), 2);
  const onGrid = (side: number): number => Math.max(1, Math.round((side * scale) / gridStep)) * gridStep;
  const [width, height] = [onGrid(region.width), onGrid(region.height)];
  const pixels = await sharp(data, { raw: { ...size, channels: 3 } })
    .extract(region)
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const boxes = await detector.run(new Image(width, height, 3, pixels));
  const quads = boxes.flatMap(({ points }) =>
    points
      ? [
          points.map(({ x, y }) => ({
            x: region.left + (x * region.width) / width,
            y: region.top + (y * region.height) / height,
          })) as Quad,
        ]
      : [],
  );
  return { quads, scale };
}

function regionAround(quads: Quad[], margin: number, { width, height }: Picture): Region {
  const [xs, ys] = [quads.flat().map(({ x }) => x), quads.flat().map(({ y }) => y)];
  const left = Math.max(0, Math.floor(Math.min(...xs) - margin));
  const top = Math.max(0, Math.floor(Math.min(...ys) - margin));
  return {
    left,
    top,
    width: Math.min(width, Math.ceil(Math.max(...xs) + margin)) - left,
    height: Math.min(height, Math.ceil(Math.max(...ys) + margin)) - top,
  };
}

/** Two halves that overlap by `overlap`, each of which keeps the boxes that have their middle on its side. */
async function lookAtHalves(
  models: Models,
  picture: Picture,
  region: Region,
  overlap: number,
): Promise<Quad[]> {
  const half = Math.ceil(region.height / 2);
  const height = Math.min(region.height, half + Math.ceil(overlap));
  const isAbove = ([a, , c]: Quad): boolean => (a.y + c.y) / 2 < region.top + half;
  const upper = await look(models, picture, { ...region, height });
  const lower = await look(models, picture, { ...region, top: region.top + region.height - height, height });
  return [...upper.quads.filter(isAbove), ...lower.quads.filter((quad) => !isAbove(quad))];
}

/** Small print, such as a slip on a large sheet, gets a closer second look. */
export async function findText(models: Models, picture: Picture): Promise<Quad[]> {
  const { width, height } = picture;
  const { quads, scale } = await look(models, picture, { left: 0, top: 0, width, height });
  const lineHeight = median(quads.map((quad) => Math.min(heightOf(quad), lengthOf(quad))));
  if (quads.length === 0 || lineHeight * scale >= legibleHeight) return quads;

  const region = regionAround(quads, 5 * lineHeight, picture);
  const closerScale = Math.sqrt(pixelsPerLook / (region.width * region.height));
  return lineHeight * closerScale >= legibleHeight
    ? (await look(models, picture, region)).quads
    : lookAtHalves(models, picture, region, 2 * lineHeight);
}
