import type PdfDocument from 'pdfkit';
import type { Language } from '../../domain/vocabulary';

export interface PdfColumn {
  title: string;
  /** Its share of the page's width, relative to the other columns. */
  width: number;
  align?: 'left' | 'right';
}

export interface PdfTable {
  heading?: string;
  columns: readonly PdfColumn[];
  rows: readonly (readonly string[])[];
}

export interface PdfReport {
  language: Language;
  title: string;
  lines: readonly string[];
  tables: readonly PdfTable[];
  landscape?: boolean;
}

type Placed = PdfColumn & { x: number };

export interface Fonts {
  regular: string;
  bold: string;
}

/**
 * Draws an A4 report of tables, whose heads repeat on every page.
 * Its source is sent to a thread, so it may use nothing from outside itself.
 */
export function drawReport(
  Document: typeof PdfDocument,
  { language, title, lines, tables, landscape }: PdfReport,
  fonts: Fonts,
): typeof PdfDocument {
  const MARGIN = 40;
  const PADDING = 3;
  const TABLE_FONT_SIZE = 8;
  const ROOM_FOR_A_TABLE = 70;
  const INK = {
    text: '#111111',
    soft: '#555555',
    rule: '#cccccc',
    band: '#eeeeee',
  };

  const doc = new Document({
    size: 'A4',
    layout: landscape ? 'landscape' : 'portrait',
    margin: MARGIN,
    font: fonts.regular,
    lang: language,
    info: { Title: title },
  });
  const width = doc.page.width - 2 * MARGIN;
  const fits = (height: number): boolean =>
    doc.y + height <= doc.page.height - MARGIN;

  function layOut(columns: readonly PdfColumn[]): Placed[] {
    const unit = width / columns.reduce((sum, column) => sum + column.width, 0);
    let x = MARGIN;
    return columns.map(column => {
      const placed = {
        ...column,
        x: x + PADDING,
        width: column.width * unit - 2 * PADDING,
      };
      x += column.width * unit;
      return placed;
    });
  }

  function heightOf(columns: Placed[], cells: readonly string[]): number {
    const heights = columns.map((column, index) =>
      doc.heightOfString(cells[index] || ' ', { width: column.width }),
    );
    return 2 * PADDING + Math.max(...heights);
  }

  function drawRow(
    columns: Placed[],
    cells: readonly string[],
    height: number,
  ): void {
    const top = doc.y;
    doc.fillColor(INK.text);
    columns.forEach((column, index) =>
      doc.text(cells[index] ?? '', column.x, top + PADDING, {
        width: column.width,
        align: column.align,
      }),
    );
    doc.y = top + height;
    doc
      .moveTo(MARGIN, doc.y)
      .lineTo(MARGIN + width, doc.y)
      .lineWidth(0.5)
      .stroke(INK.rule);
  }

  function drawHead(columns: Placed[]): void {
    const titles = columns.map(column => column.title);
    doc.font(fonts.bold).fontSize(TABLE_FONT_SIZE);
    const height = heightOf(columns, titles);
    doc.rect(MARGIN, doc.y, width, height).fill(INK.band);
    drawRow(columns, titles, height);
    doc.font(fonts.regular);
  }

  function drawTable(table: PdfTable): void {
    const columns = layOut(table.columns);
    doc.moveDown();
    if (!fits(ROOM_FOR_A_TABLE)) doc.addPage();
    if (table.heading)
      doc
        .font(fonts.bold)
        .fontSize(11)
        .fillColor(INK.text)
        .text(table.heading, MARGIN)
        .moveDown(0.4);
    drawHead(columns);
    for (const cells of table.rows) {
      const height = heightOf(columns, cells);
      if (!fits(height)) {
        doc.addPage();
        drawHead(columns);
      }
      drawRow(columns, cells, height);
    }
  }

  let pages = 1;
  doc.on('pageAdded', () => {
    doc.font(fonts.regular).fontSize(TABLE_FONT_SIZE).fillColor(INK.soft);
    doc.text(`${title} · ${++pages}`, MARGIN, MARGIN / 2, { lineBreak: false });
    doc.y = MARGIN;
  });

  doc
    .font(fonts.bold)
    .fontSize(16)
    .fillColor(INK.text)
    .text(title)
    .moveDown(0.3);
  doc.font(fonts.regular).fontSize(9).fillColor(INK.soft);
  for (const line of lines) doc.text(line);
  tables.forEach(drawTable);
  doc.end();
  return doc;
}
