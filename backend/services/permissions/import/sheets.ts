import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { IMPORT_LIMITS } from '../../../../domain/permissionImport';
import { SECOND } from '../../../../domain/time';
import { invalid, Refusal } from '../../../refusal';
import { fieldOf } from './headings';

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** Without its empty rows. */
interface Sheet {
  name: string | null;
  rows: Row[];
}

/** A list from its headings down. */
export interface Table extends Sheet {
  header: Row;
  sheets: string[];
}

/** The headings must be among this many filled rows. */
const TOP_ROWS = 30;
const MOST_ROWS = IMPORT_LIMITS.rows + TOP_ROWS;
const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16 * 1024;
const LONGEST_ROW = 128 * 1024;
const WORKBOOK_TIME_MS = 60 * SECOND;
const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';

const unreadable = (message: string): Refusal =>
  new Refusal(400, 'unreadable_file', message);
const tooManyRows = (): Refusal =>
  new Refusal(
    413,
    'too_many_rows',
    'A file may hold 20,000 rows at most. Split it',
  );

/** Known headings count most. Where there are none, the widest row is taken for the headings. */
function likenessToHeader({ cells }: Row): number {
  const known = new Set(cells.flatMap(cell => fieldOf(cell) ?? [])).size;
  const width = new Set(cells.filter(Boolean)).size;
  return known > 1 ? known * 1000 : width;
}

function best<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
): Item | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

function headerOf(rows: readonly Row[]): Row | undefined {
  return best(rows.slice(0, TOP_ROWS), likenessToHeader);
}

function likenessToList({ rows }: Pick<Sheet, 'rows'>): number {
  const header = headerOf(rows);
  return header ? likenessToHeader(header) : 0;
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await nextLoopTurn();
  }
}

/** Stops after `most` filled rows, or at the row that cannot be parsed. */
async function parseCsv(
  bytes: Buffer,
  delimiter: string,
  most: number,
): Promise<{ delimiter: string; rows: Row[]; brokenRow?: number }> {
  const { parse } = await import('csv-parse');
  const rows: Row[] = [];
  let number = 0;
  const source = Readable.from(chunksOf(bytes));
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: LONGEST_ROW,
    on_record(cells: string[]) {
      // Excel hides this line, and numbers the rows without it.
      if (number === 0 && cells[0]?.startsWith('sep=')) return null;
      number += 1;
      if (cells.some(cell => cell.trim()))
        rows.push({ number, cells: cells.slice(0, IMPORT_LIMITS.columns) });
      if (rows.length === most) parser.emit('end');
      return null;
    },
  });
  try {
    await once(source.pipe(parser).resume(), 'end');
    return { delimiter, rows };
  } catch {
    return { delimiter, rows, brokenRow: number + 1 };
  } finally {
    source.destroy();
    parser.destroy();
  }
}

async function readCsv(bytes: Buffer): Promise<Sheet> {
  if (!isUtf8(bytes) || bytes.includes(0))
    throw unreadable(
      'This file is not UTF-8 text. In Excel, choose Save As and then “CSV UTF-8” or “Excel Workbook (.xlsx)”',
    );
  const top = bytes.subarray(0, LONGEST_ROW);
  const tries = await Promise.all(
    DELIMITERS.map(each => parseCsv(top, each, TOP_ROWS)),
  );
  const delimiter = best(tries, likenessToList)?.delimiter ?? ',';
  const { rows, brokenRow } = await parseCsv(bytes, delimiter, MOST_ROWS + 1);
  if (!brokenRow) return { name: null, rows };
  const message = 'A quotation mark opens a cell and none closes it';
  throw new Refusal(400, 'unreadable_file', message, {
    related: [{ kind: 'row', id: String(brokenRow), name: `#${brokenRow}` }],
  });
}

/** On a thread with bounded memory and time: 10,000 rows take a second. */
async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const thread = new Worker(require.resolve('./workbookWorker.mjs'), {
    execArgv: [],
    workerData: { bytes, limits: IMPORT_LIMITS, mostRows: MOST_ROWS },
    resourceLimits: { maxOldGenerationSizeMb: 768 },
  });
  const [answer] = (await once(thread, 'message', {
    signal: AbortSignal.timeout(WORKBOOK_TIME_MS),
  })
    .catch(() => {
      throw unreadable(
        'This workbook cannot be read. Save its list as “CSV UTF-8”',
      );
    })
    .finally(() => void thread.terminate())) as [string];
  const sheets = JSON.parse(answer) as Sheet[] | null;
  if (sheets) return sheets;
  throw new Refusal(
    413,
    'too_large_unpacked',
    'A workbook may hold 100 MB at most when unpacked. Save its list as “CSV UTF-8”',
  );
}

/** Finds the list in a CSV file or a workbook. */
export async function readTable(
  bytes: Buffer,
  wanted: string | undefined,
): Promise<Table> {
  const start = bytes.toString('latin1', 0, 4);
  if (start === OLD_OFFICE)
    throw unreadable(
      'This is an old or a password-protected workbook. Save it as “Excel Workbook (.xlsx)” without a password',
    );
  const all =
    start === ZIP ? await readWorkbook(bytes) : [await readCsv(bytes)];
  const sheets = all.filter(({ rows }) => rows.length > 0);
  const sheet = wanted
    ? sheets.find(({ name }) => name === wanted)
    : best(sheets, likenessToList);
  if (wanted && !sheet) throw invalid('sheet', 'No such sheet');
  const header = sheet && headerOf(sheet.rows);
  if (!header) throw unreadable('This file is empty');

  const headings = header.cells.join();
  const rows = sheet.rows.filter(
    // A printed list repeats its headings on each page.
    ({ number, cells }) => number > header.number && cells.join() !== headings,
  );
  if (rows.length > IMPORT_LIMITS.rows || sheet.rows.length > MOST_ROWS)
    throw tooManyRows();
  return {
    name: sheet.name,
    header,
    rows,
    sheets: sheets.flatMap(({ name }) => name ?? []),
  };
}
