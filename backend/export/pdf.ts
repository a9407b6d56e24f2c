import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { oneAtATime } from '../services/oneAtATime';
import { drawReport, type PdfReport } from './drawReport';
import { spellMissing } from './spellMissing';

export type { PdfColumn, PdfReport } from './drawReport';

// Source text, so that the thread needs no file of its own in the bundle. tsx wraps functions in `__name`.
const THREAD = `
const { parentPort, workerData: { library, report, fonts } } = require('node:worker_threads');
const __name = value => value;
const fontkit = require('node:module').createRequire(library)('fontkit');
const spelled = (${spellMissing.toString()})(report, Object.values(fonts).map(file => fontkit.openSync(file)));
const doc = (${drawReport.toString()})(require(library), spelled, fonts);
require('node:stream/consumers').buffer(doc).then(bytes => parentPort.postMessage(bytes));`;

const inTurn = oneAtATime();

/** On a thread: loading PDFKit and its fonts alone would hold up every barrier for a third of a second. */
export function renderPdf(report: PdfReport): Promise<Buffer> {
  // PDF's built-in fonts lack letters such as Ł and ż.
  const fonts = {
    regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
    bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  };
  const workerData = { library: require.resolve('pdfkit'), report, fonts };
  return inTurn(async () => {
    const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData });
    const [bytes] = (await once(thread, 'message')) as [Uint8Array];
    return Buffer.from(bytes);
  });
}
