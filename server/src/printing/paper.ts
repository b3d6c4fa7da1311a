/** An A4 page's measures and type. Nothing depends on colour, so that it prints in black and white. */
import { pdfFont } from '../receipts/formats/pdf-writer';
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
export const lineGap = -1.5;

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const weight of ['Regular', 'Bold'] as const) pdf.registerFont(weight, pdfFont(weight));
}

export function setStyle(pdf: PDFKit.PDFDocument, style: Style): void {
  const { size, ink, weight } = styles[style];
  pdf.font(weight, size).fillColor(ink);
}

/**
 * The font has no letter for a tab or a control character, and draws curly quotes a whole Chinese character wide.
 * Blank lines would only fill pages. A radical shares its character's glyph, which would then be copied as the radical.
 */
export function printable(text: string): string {
  const plain = text
    .replace(/\s*\n\s*/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[\u2E80-\u2FDF\uF900-\uFAFF]/g, (variant) => variant.normalize('NFKC'));
  return /\p{Script=Han}/u.test(plain)
    ? plain.replace(/(?<=[a-z])’(?=[a-z])/gi, "'")
    : plain.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function heightOf(pdf: PDFKit.PDFDocument, { text, style }: Paragraph, room: number): number {
  const { size, weight } = styles[style];
  return pdf.font(weight, size).heightOfString(printable(text), { width: room, lineGap });
}

interface Place {
  y: number;
  x?: number;
  width?: number;
  align?: 'right';
}

/** One line, cut short where it does not fit. It may stand in a margin. */
export function writeLine(pdf: PDFKit.PDFDocument, text: string, style: Style, place: Place): void {
  const { x = paper.left, y, width: room = paper.width, align } = place;
  setStyle(pdf, style);
  const options = { width: room, align, ellipsis: true };
  pdf.text(printable(text).replaceAll('\n', ' '), x, y, { ...options, height: pdf.currentLineHeight(true) });
}

export function drawRule(pdf: PDFKit.PDFDocument, y: number, weight = 0.5, ink = inks.rule): void {
  pdf.moveTo(paper.left, y).lineTo(paper.right, y).lineWidth(weight).stroke(ink);
}
