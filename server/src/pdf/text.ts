/** Sets text in whichever font has each letter. PDFKit has no fallback font, and can wrap text in one font alone. */
import { type Font, create } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { type Script, type Weight, fontFile } from './fonts';

export interface Typeface {
  size: number;
  weight: Weight;
}

interface Run {
  text: string;
  script: Script;
  width: number;
}

export interface TextLine {
  runs: Run[];
  width: number;
}

const placeholder = '□';
/** A letter with its accents. */
const letter = /\P{M}\p{M}*|\p{M}+/gu;
const parsed: Record<Script, Partial<Record<Weight, Font>>> = { chinese: {}, latin: {} };

/** Parsed once, since that takes longer than writing a page. */
function fontOf(script: Script, weight: Weight): Font {
  return (parsed[script][weight] ??= create(fontFile(script, weight)) as Font);
}

/** PDFKit accepts a parsed font, though its types do not say so. */
export function setFont(
  pdf: PDFKit.PDFDocument,
  script: Script,
  { size, weight }: Typeface,
): PDFKit.PDFDocument {
  return pdf.font(fontOf(script, weight) as unknown as PDFKit.Mixins.PDFFontSource, size);
}

function lettersOf(text: string): string[] {
  return text.match(letter) ?? [];
}

/** Cleans the text, and answers it with a function that lays out any part of it. */
function prepare(
  pdf: PDFKit.PDFDocument,
  typed: string,
  face: Typeface,
): [string, (part: string) => TextLine] {
  const has = (script: Script, text: string): boolean =>
    [...text].every(
      (sign) => sign === '\n' || fontOf(script, face.weight).hasGlyphForCodePoint(sign.codePointAt(0) ?? 0),
    );
  const runOf = (text: string, script: Script): Run => ({
    text,
    script,
    width: setFont(pdf, script, face).widthOfString(text),
  });
  const lineOf = (runs: Run[]): TextLine => ({ runs, width: runs.reduce((sum, run) => sum + run.width, 0) });

  const text = typed
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize()
    .replace(letter, (each) => (has('chinese', each) || has('latin', each) ? each : placeholder));
  if (has('chinese', text)) return [text, (part) => lineOf([runOf(part, 'chinese')])];

  // The Latin font sets all that it can, so that a word does not change its look halfway.
  function inBothFonts(part: string): TextLine {
    const pieces: Omit<Run, 'width'>[] = [];
    for (const each of lettersOf(part)) {
      const script = has('latin', each) ? 'latin' : 'chinese';
      const last = pieces.at(-1);
      if (last?.script === script) last.text += each;
      else pieces.push({ text: each, script });
    }
    return lineOf(pieces.map((piece) => runOf(piece.text, piece.script)));
  }
  return [text, inBothFonts];
}

/** A word that is wider than a line is broken anywhere. */
export function wrapText(pdf: PDFKit.PDFDocument, typed: string, face: Typeface, room: number): TextLine[] {
  const [text, layOut] = prepare(pdf, typed, face);
  const lines: TextLine[] = [];
  let [line, width] = ['', 0];
  function endLine(): void {
    if (line) lines.push(layOut(line.trimEnd()));
    [line, width] = ['', 0];
  }
  for (const { substring, required } of new LineBreaker(text)) {
    const word = substring.replace('\n', '');
    for (const piece of layOut(word.trimEnd()).width > room ? lettersOf(word) : [word]) {
      if (width + layOut(piece.trimEnd()).width > room) endLine();
      line += piece;
      width += layOut(piece).width;
    }
    if (required) endLine();
  }
  endLine();
  return lines;
}

/** One line, cut short where it does not fit. */
export function fitText(pdf: PDFKit.PDFDocument, typed: string, face: Typeface, room = Infinity): TextLine {
  const [text, layOut] = prepare(pdf, typed.replace(/[\r\n\t]+/g, ' '), face);
  const whole = layOut(text);
  if (whole.width <= room) return whole;
  let width = layOut('…').width;
  const fitting = lettersOf(text).filter((each) => (width += layOut(each).width) <= room);
  return layOut(`${fitting.join('').trimEnd()}…`);
}

/** How far the baseline is below the top of a line. */
export function ascentOf({ size, weight }: Typeface): number {
  const { ascent, unitsPerEm } = fontOf('chinese', weight);
  return (size * ascent) / unitsPerEm;
}

export function drawText(
  pdf: PDFKit.PDFDocument,
  { runs }: TextLine,
  face: Typeface,
  x: number,
  baseline: number,
): void {
  let left = x;
  for (const { text, script, width } of runs) {
    setFont(pdf, script, face).text(text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
    left += width;
  }
}
