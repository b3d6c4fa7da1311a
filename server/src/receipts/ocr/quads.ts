/** The geometry of the four-cornered boxes that text is found in. */
import type { Fragment } from '../page';

interface Point {
  x: number;
  y: number;
}

/** Clockwise, from the top left of the text as it is read. */
export type Quad = [Point, Point, Point, Point];

function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function lengthOf([topLeft, topRight]: Quad): number {
  return distance(topLeft, topRight);
}

export function heightOf([topLeft, , , bottomLeft]: Quad): number {
  return distance(topLeft, bottomLeft);
}

export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** The same box, read as if its text ran a quarter turn further clockwise. */
export function turned([a, b, c, d]: Quad): Quad {
  return [b, c, d, a];
}

export function isSideways(quads: Quad[]): boolean {
  return quads.reduce((lead, quad) => lead + heightOf(quad) - lengthOf(quad), 0) > 0;
}

export function longestFirst(quads: Quad[]): Quad[] {
  return quads.toSorted((a, b) => lengthOf(b) / heightOf(b) - lengthOf(a) / heightOf(a));
}

/** The direction in which the page's lines run, as a unit vector. Long lines count for most. */
export function directionOf(quads: Quad[]): Point {
  const lines = longestFirst(quads).slice(0, Math.ceil(quads.length / 2));
  const x = lines.reduce((sum, [from, to]) => sum + to.x - from.x, 0);
  const y = lines.reduce((sum, [from, to]) => sum + to.y - from.y, 0);
  const length = Math.hypot(x, y) || 1;
  return { x: x / length, y: y / length };
}

/** Where the box would be if the page were upright and straight. */
export function placeOf(quad: Quad, direction: Point): Omit<Fragment, 'text'> {
  const along = quad.map(({ x, y }) => x * direction.x + y * direction.y);
  const down = quad.map(({ x, y }) => y * direction.x - x * direction.y);
  return {
    left: Math.min(...along),
    right: Math.max(...along),
    middle: down.reduce((sum, value) => sum + value) / down.length,
    height: heightOf(quad),
  };
}
