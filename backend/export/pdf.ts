import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';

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
  title: string;
  lines: readonly string[];
  tables: readonly PdfTable[];
  landscape?: boolean;
}

type Document = PDFKit.PDFDocument;

const MARGIN = 40;
const PADDING = 3;
const TABLE_FONT_SIZE = 8;
const INK = {
  text: '#111111',
  soft: '#555555',
  rule: '#cccccc',
  band: '#eeeeee',
};

function layOut(
  doc: Document,
  columns: readonly PdfColumn[],
): (PdfColumn & { x: number })[] {
  const unit =
    (doc.page.width - 2 * MARGIN) /
    columns.reduce((sum, column) => sum + column.width, 0);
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

async function drawTable(doc: Document, table: PdfTable): Promise<void> {
  const columns = layOut(doc, table.columns);
  const width = doc.page.width - 2 * MARGIN;
  const fits = (height: number): boolean =>
    doc.y + height <= doc.page.height - MARGIN;
  const heightOf = (cells: readonly string[]): number =>
    2 * PADDING +
    Math.max(
      ...columns.map((column, index) =>
        doc.heightOfString(cells[index] || ' ', { width: column.width }),
      ),
    );

  function drawRow(cells: readonly string[], height: number): void {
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

  function drawHead(): void {
    const titles = columns.map(column => column.title);
    doc.font('bold').fontSize(TABLE_FONT_SIZE);
    const height = heightOf(titles);
    doc.rect(MARGIN, doc.y, width, height).fill(INK.band);
    drawRow(titles, height);
    doc.font('regular');
  }

  doc.moveDown();
  if (!fits(70)) doc.addPage();
  if (table.heading)
    doc
      .font('bold')
      .fontSize(11)
      .fillColor(INK.text)
      .text(table.heading, MARGIN)
      .moveDown(0.4);
  drawHead();
  for (const cells of table.rows) {
    const height = heightOf(cells);
    if (!fits(height)) {
      doc.addPage();
      drawHead();
    }
    drawRow(cells, height);
    // Barriers share this thread.
    await nextTurn();
  }
}

/** An A4 report of tables, whose heads repeat on every page. */
export async function renderPdf({
  title,
  lines,
  tables,
  landscape,
}: PdfReport): Promise<Buffer> {
  // Loaded on first use: most runs never need it, and it slows the start.
  const { default: PdfDocument } = await import('pdfkit');
  // PDF's built-in fonts lack letters such as Ł and ż.
  const regular = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
  const doc = new PdfDocument({
    size: 'A4',
    layout: landscape ? 'landscape' : 'portrait',
    margin: MARGIN,
    font: regular,
    info: { Title: title },
  });
  const bytes = buffer(doc);
  doc
    .registerFont('regular', regular)
    .registerFont(
      'bold',
      require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
    );

  let pages = 1;
  doc.on('pageAdded', () => {
    doc.font('regular').fontSize(TABLE_FONT_SIZE).fillColor(INK.soft);
    doc.text(`${title} · ${++pages}`, MARGIN, MARGIN / 2, { lineBreak: false });
    doc.y = MARGIN;
  });

  doc.font('bold').fontSize(16).fillColor(INK.text).text(title).moveDown(0.3);
  doc.font('regular').fontSize(9).fillColor(INK.soft);
  for (const line of lines) doc.text(line);
  for (const table of tables) await drawTable(doc, table);
  doc.end();
  return bytes;
}
