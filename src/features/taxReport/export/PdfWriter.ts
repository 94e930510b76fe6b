import { type Color, PageSizes, type PDFDocument, type PDFFont, type PDFPage } from 'pdf-lib';
import { measureText, type TextStyle, toPrintableText, wrapText } from './pdfText';

/** A4 in landscape, in points. */
const [PAGE_HEIGHT, PAGE_WIDTH] = PageSizes.A4;
const MARGIN = 36;
const FOOTER_HEIGHT = 16;
const PADDING = 3;
const LINE_HEIGHT = 1.25;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export interface RowStyle {
  font: PDFFont;
  size: number;
  color: Color;
  backgroundColor?: Color;
  borderColor?: Color;
}

export interface PdfCell {
  text: string;
  width: number;
  align?: 'left' | 'right';
  /** Scales the text down to one line instead of wrapping it. */
  shouldFit?: boolean;
}

/** A row whose lines and height are known, so that page breaks can be decided before drawing. */
export interface MeasuredRow {
  style: RowStyle;
  height: number;
  cells: (PdfCell & TextStyle & { lines: string[] })[];
}

export function measureRow(cells: PdfCell[], style: RowStyle): MeasuredRow {
  const { font, size } = style;
  const measuredCells = cells.map(cell => {
    const text = toPrintableText(cell.text, font);
    const maxWidth = cell.width - 2 * PADDING;
    return cell.shouldFit
      ? {
          ...cell,
          font,
          size: size * Math.min(1, maxWidth / measureText(text, style)),
          lines: [text],
        }
      : { ...cell, font, size, lines: wrapText(text, style, maxWidth) };
  });
  const lineCount = Math.max(...measuredCells.map(cell => cell.lines.length));
  return { style, cells: measuredCells, height: lineCount * size * LINE_HEIGHT + 2 * PADDING };
}

function drawRow(page: PDFPage, { style, cells, height }: MeasuredRow, top: number): void {
  const { color, backgroundColor, borderColor } = style;
  const bounds = { x: MARGIN, y: top - height, width: CONTENT_WIDTH };
  if (backgroundColor) {
    page.drawRectangle({ ...bounds, height, color: backgroundColor });
  }
  if (borderColor) {
    page.drawRectangle({ ...bounds, height: 0.5, color: borderColor });
  }
  // Passing the font to each `drawText` would add one resource to the page per call.
  page.setFont(style.font);
  let left = MARGIN;
  for (const cell of cells) {
    cell.lines.forEach((line, index) => {
      const x =
        cell.align === 'right'
          ? left + cell.width - PADDING - measureText(line, cell)
          : left + PADDING;
      const y = top - PADDING - style.size * (1 + index * LINE_HEIGHT);
      page.drawText(line, { x, y, size: cell.size, color });
    });
    left += cell.width;
  }
}

export function drawFooter(page: PDFPage, row: MeasuredRow): void {
  drawRow(page, row, MARGIN + PADDING);
}

/** Stacks rows from the top of each page. */
export class PdfWriter {
  private page: PDFPage;
  private top = PAGE_HEIGHT - MARGIN;

  constructor(private readonly pdf: PDFDocument) {
    this.page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  }

  addSpace(height: number): void {
    this.top -= height;
  }

  /** Keeps `rows` together. If they need a new page, it starts with `repeatedRows`. */
  addRows(rows: MeasuredRow[], repeatedRows: MeasuredRow[] = []): void {
    const bottom = rows.reduce((y, row) => y - row.height, this.top);
    const needsPage = bottom < MARGIN + FOOTER_HEIGHT;
    if (needsPage) {
      this.page = this.pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
      this.top = PAGE_HEIGHT - MARGIN;
    }
    for (const row of needsPage ? [...repeatedRows, ...rows] : rows) {
      drawRow(this.page, row, this.top);
      this.top -= row.height;
    }
  }
}
