import { Readable } from 'node:stream';
import { type Options, stringify } from 'csv-stringify/sync';
import type { Language } from '../../domain/vocabulary';

export type CsvRow = readonly (string | number | null)[];

/**
 * A spreadsheet would drop the zeros of a tag such as 00482177, round a long one, or read 04012E06 as a number and
 * 1-2 as a date. It shows an ISO date and a whole number of up to 11 digits unchanged.
 */
const READ_AS_NUMBER =
  /^(?!\d{4}-\d\d-\d\d$|[1-9]\d{0,10}$)\d[\d.,/-]*(e\d+)?$/i;

function optionsFor(lang: Language, bom: boolean): Options {
  const german = lang === 'de';
  return {
    // Without the mark, Excel reads UTF-8 as the system's code page.
    bom,
    delimiter: german ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // A spreadsheet splits at its own locale's separator, whichever the file uses.
    quoted_match: german ? /[\t\r\n]|\D,|,\D/ : /[;\t\r\n]/,
    cast: {
      string: text => (READ_AS_NUMBER.test(text) ? `'${text}` : text),
      number: value =>
        german ? String(value).replace('.', ',') : String(value),
    },
  };
}

export function csvText(rows: readonly CsvRow[], lang: Language): string {
  return stringify([...rows], optionsFor(lang, true));
}

/** Asks for the next batch only when the reader has taken the last. */
export function csvStream(
  batches: AsyncIterable<readonly CsvRow[]>,
  lang: Language,
): Readable {
  async function* chunks(): AsyncGenerator<string> {
    let first = true;
    for await (const rows of batches) {
      yield stringify([...rows], optionsFor(lang, first));
      first = false;
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
