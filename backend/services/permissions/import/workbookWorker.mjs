// The program of the thread that reads a workbook. It is JavaScript because a thread starts without a TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import Excel from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import { format } from 'numfmt';

const { bytes, limits, mostRows } = workerData;

/** No part is unpacked past the size that it declares, so the bound holds whatever the file claims. */
function unpacked() {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter: part => (total += part.originalSize) <= limits.unpackedBytes,
  });
  return total > limits.unpackedBytes ? null : zipSync(parts, { level: 0 });
}

function textOf(value, numberFormat = 'General') {
  if (value === null || value === undefined) return '';
  // A workbook's times are those of the wall clock, which the library presents as UTC.
  if (value instanceof Date)
    return (
      new Date(Math.round(value / 1000) * 1000)
        .toJSON()
        ?.slice(0, 19)
        .replace('T', ' ') ?? '#VALUE!'
    );
  if (typeof value === 'number') {
    // A spreadsheet keeps 15 digits of a number.
    if (value >= 1e15) return value.toExponential();
    const showsDigitsOnly =
      /0/.test(numberFormat) && !/[.,%e]/i.test(numberFormat);
    return showsDigitsOnly ? format(numberFormat, value) : String(value);
  }
  if (typeof value !== 'object') return String(value);
  if (value.richText) return value.richText.map(run => run.text).join('');
  return textOf(value.error ?? value.text ?? value.result, numberFormat);
}

function rowsOf(sheet) {
  const rows = [];
  sheet.eachRow((row, number) => {
    const cells = [];
    row.eachCell((cell, column) => {
      if (column <= limits.columns)
        cells[column - 1] = textOf(cell.value, cell.numFmt);
    });
    if (rows.length <= mostRows && cells.some(text => text.trim()))
      rows.push({ number, cells: Array.from(cells, text => text ?? '') });
  });
  return rows;
}

async function sheetsOf(archive) {
  const workbook = await new Excel.Workbook().xlsx.load(archive, {
    // A rule for a whole column would be copied to a million cells.
    ignoreNodes: ['dataValidations', 'conditionalFormatting'],
  });
  return workbook.worksheets
    .filter(sheet => !/hidden/i.test(sheet.state))
    .map(sheet => ({ name: sheet.name, rows: rowsOf(sheet) }));
}

const archive = unpacked();
// As text, which the main thread takes in several times faster than objects.
parentPort.postMessage(JSON.stringify(archive && (await sheetsOf(archive))));
