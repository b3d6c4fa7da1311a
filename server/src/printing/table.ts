/** PDFKit's own tables neither repeat their headings nor let a row run over a page, and would cut its text off. */
import type { TextLine } from '../pdf/text';
import { drawLine, drawRule, inks, lineHeightOf, linesOf, paper, writeLine } from './paper';
import type { Cell, Column, Table, TextStyle } from './printout';

type PlacedColumn = Column & { x: number; width: number };

interface SetCell {
  lines: { line: TextLine; style: TextStyle }[];
  column: PlacedColumn;
  height: number;
}

const padding = { x: 5, top: 5, bottom: 2 };
const titleHeight = 34;
const headingHeight = 18;
/** A taller row or table starts where it is and runs on, rather than leave most of a page empty. */
const tallestKeptWhole = 200;

function place(columns: readonly Column[]): PlacedColumn[] {
  const fixed = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const share = (paper.width - fixed) / columns.filter(({ width }) => !width).length;
  let x = paper.left;
  return columns.map(({ width = share, ...column }) => ({ ...column, width, x: (x += width) - width }));
}

const inside = ({ x, width, align }: PlacedColumn): Pick<PlacedColumn, 'x' | 'width' | 'align'> => ({
  x: x + padding.x,
  width: width - 2 * padding.x,
  align,
});

export function drawTable(pdf: PDFKit.PDFDocument, table: Table): void {
  const columns = place(table.columns);
  const hasHeadings = columns.some(({ heading }) => heading);

  function drawHeadings(): void {
    const { y } = pdf;
    if (hasHeadings) pdf.rect(paper.left, y, paper.width, headingHeight).fill(inks.shade);
    for (const column of columns)
      if (column.heading) writeLine(pdf, column.heading, 'note', { ...inside(column), y: y + padding.top });
    drawRule(pdf, y);
    pdf.y = hasHeadings ? y + headingHeight : y;
  }

  function measure(row: readonly Cell[]): SetCell[] {
    const cells = columns.map((column, index) => {
      const lines = (row[index] ?? []).flatMap((paragraph) =>
        linesOf(pdf, paragraph, inside(column).width).map((line) => ({ line, style: paragraph.style })),
      );
      const text = lines.reduce((sum, { style }) => sum + lineHeightOf(style), 0);
      return { lines, column, height: padding.top + text + padding.bottom };
    });
    return cells.sort((a, b) => a.height - b.height);
  }

  /** Leaves `pdf.y` under its last line, which may be on a later page. */
  function drawCell({ lines, column }: SetCell, top: number): void {
    let y = top + padding.top;
    for (const { line, style } of lines) {
      if (y + lineHeightOf(style) > paper.bottom) {
        pdf.addPage();
        drawHeadings();
        y = pdf.y + padding.top;
      }
      drawLine(pdf, line, style, { ...inside(column), y });
      y += lineHeightOf(style);
    }
    pdf.y = y;
  }

  const rows = table.rows.map(measure);
  const wholeHeight = rows.reduce((sum, cells) => sum + (cells.at(-1)?.height ?? 0), 0);
  for (const [index, cells] of rows.entries()) {
    // The tallest is drawn last, so that it alone can run on to the next page.
    const [tallest = 0, second = 0] = cells.map(({ height }) => height).reverse();
    const above = index > 0 ? 0 : (table.title ? titleHeight : 0) + (hasHeadings ? headingHeight : 0);
    const together = Math.min(index === 0 ? wholeHeight : tallest, tallestKeptWhole);
    const startsPage = pdf.y + above + Math.max(second, together) + padding.top > paper.bottom;
    if (startsPage) pdf.addPage();
    if (index === 0 && table.title) {
      const y = startsPage ? pdf.y + titleHeight / 2 : pdf.y + titleHeight;
      writeLine(pdf, table.title, 'section', { y: y - titleHeight / 2 });
      pdf.y = y;
    }
    if (index === 0 || startsPage) drawHeadings();

    const top = pdf.y;
    for (const { x, width } of columns.filter(({ shaded }) => shaded))
      pdf.rect(x, top + 1, width, Math.min(tallest, paper.bottom - top) - 2).fill(inks.shade);
    for (const cell of cells) drawCell(cell, top);
    pdf.y += padding.bottom;
    drawRule(pdf, pdf.y);
  }
}
