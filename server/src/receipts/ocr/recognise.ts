/** The text of a picture, whichever way up it is. */
import { Image } from 'paddleocr';
import type { Fragment, Picture } from '../page';
import { findText } from './find-text';
import { type Models, loadModels } from './models';
import {
  type Quad,
  directionOf,
  heightOf,
  isSideways,
  lengthOf,
  longestFirst,
  placeOf,
  turned,
} from './quads';

const linesPerPage = 300;
/** Beyond this many times its height, a line is small print or a row of dashes, and costs more than it tells. */
const longestLine = 36;
const leastConfidence = 0.5;
/** Upside-down text is never read with this confidence. */
const uprightConfidence = 0.9;

interface Recognised {
  text: string;
  confidence: number;
}

async function recogniseLine({ recogniser }: Models, image: Image, quad: Quad): Promise<Recognised> {
  const line = image.cropRotated(quad);
  const [result] = await recogniser.run(line, [{ x: 0, y: 0, width: line.width, height: line.height }]);
  return result ?? { text: '', confidence: 0 };
}

const upsideDown = (quad: Quad): Quad => turned(turned(quad));

/** Tries a few lines both ways up. */
async function isUpsideDown(models: Models, image: Image, quads: Quad[]): Promise<boolean> {
  const samples = longestFirst(quads.filter((quad) => lengthOf(quad) < 12 * heightOf(quad))).slice(0, 5);
  let lead = 0;
  for (const quad of samples) {
    const { text, confidence } = await recogniseLine(models, image, quad);
    // Digits such as 0, 6, 8 and 9 read well either way.
    if (confidence > uprightConfidence && /\p{L}.*\p{L}.*\p{L}.*\p{L}/u.test(text) && lead <= 0) return false;
    lead += (await recogniseLine(models, image, upsideDown(quad))).confidence - confidence;
  }
  return lead > 0;
}

export async function recognise(picture: Picture): Promise<Fragment[]> {
  const models = await loadModels();
  const image = new Image(picture.width, picture.height, 3, picture.data);
  const found = (await findText(models, picture)).slice(0, linesPerPage);
  const level = isSideways(found) ? found.map(turned) : found;
  const quads = (await isUpsideDown(models, image, level)) ? level.map(upsideDown) : level;

  const direction = directionOf(quads);
  const fragments: Fragment[] = [];
  for (const quad of quads) {
    const shape = lengthOf(quad) / heightOf(quad);
    if (shape > longestLine || shape < 0.5) continue;
    const { text, confidence } = await recogniseLine(models, image, quad);
    if (confidence >= leastConfidence && text.trim()) fragments.push({ text, ...placeOf(quad, direction) });
  }
  return fragments;
}
