/** An A4 page's measures and type. Nothing depends on colour, so that it prints in black and white. */
import { type TextLine, ascentOf, drawText, fitText, wrapText } from '../pdf/text';
import type { Paragraph, TextStyle } from './printout';

const [width, height, side] = [595.28, 841.89, 44];

export const paper = {
  size: [width, height],
  margins: { top: 48, bottom: 56, left: side, right: side },
  left: side,
  right: width - side,
  width: width - 2 * side,
  top: 48,
  bottom: height - 56,
};

export const inks = {
  text: '#111827',
  muted: '#4B5563',
  warning: '#92400E',
  rule: '#B6BDC8',
  shade: '#F1F3F6',
};

const styles = {
  title: { size: 19, ink: inks.text, weight: 'Bold' },
  section: { size: 10.5, ink: inks.text, weight: 'Bold' },
  body: { size: 9, ink: inks.text, weight: 'Regular' },
  strong: { size: 9, ink: inks.text, weight: 'Bold' },
  note: { size: 8, ink: inks.muted, weight: 'Regular' },
  warning: { size: 8.5, ink: inks.warning, weight: 'Bold' },
} as const satisfies Record<TextStyle | 'title' | 'section', object>;

type Style = keyof typeof styles;

/** The font's lines are half as high again as its letters, all of it below them. */
export function lineHeightOf(style: Style): number {
  return 1.5 * styles[style].size - 1.5;
}

/**
 * The font has no letter for a tab or a control character, and draws curly quotes a whole Chinese character wide.
 * Blank lines would only fill pages. A radical shares its character's glyph, which would then be copied as the radical.
 */
function printable(text: string): string {
  const plain = text
    .replace(/\s*\n\s*/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[\u2E80-\u2FDF\uF900-\uFAFF]/g, (variant) => variant.normalize('NFKC'));
  return /\p{Script=Han}/u.test(plain)
    ? plain.replace(/(?<=[a-z])’(?=[a-z])/gi, "'")
    : plain.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function linesOf(pdf: PDFKit.PDFDocument, { text, style }: Paragraph, room: number): TextLine[] {
  return wrapText(pdf, printable(text), styles[style], room);
}

interface Place {
  /** Of the line's top. */
  y: number;
  x?: number;
  width?: number;
  align?: 'right';
}

export function drawLine(pdf: PDFKit.PDFDocument, line: TextLine, style: Style, place: Place): void {
  const { x = paper.left, y, width: room = paper.width, align } = place;
  const face = styles[style];
  drawText(pdf.fillColor(face.ink), line, face, align ? x + room - line.width : x, y + ascentOf(face));
}

/** One line, cut short where it does not fit. It may stand in a margin. */
export function writeLine(pdf: PDFKit.PDFDocument, text: string, style: Style, place: Place): void {
  drawLine(pdf, fitText(pdf, printable(text), styles[style], place.width ?? paper.width), style, place);
}

export function drawRule(pdf: PDFKit.PDFDocument, y: number, weight = 0.5, ink = inks.rule): void {
  pdf.moveTo(paper.left, y).lineTo(paper.right, y).lineWidth(weight).stroke(ink);
}
