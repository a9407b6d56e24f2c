import { inListOrder, listingKeysOf } from '../../domain/onSite';
import {
  entryStatus,
  type EntryStatus,
  type RollCall,
} from '../../domain/rollCall';
import type { Settings } from '../../domain/settings';
import {
  entryRemarks,
  gapLines,
  personName,
  progressLine,
  ROLL_CALL_WORDS,
  rollCallTitle,
} from '../../domain/words/rollCalls';
import type { PdfReport } from './pdf';
import { REPORT_WORDS, type ReportContext } from './reportWords';
import { wallTime } from './wallTime';

const PAGE_WORDS = {
  en: {
    ...REPORT_WORDS.en,
    started: (title: string, at: string, by: string): string =>
      `${title} started ${at} by ${by}.`,
    ended: (at: string, by: string | null): string =>
      `Ended ${at} ${by ? `by ${by}` : 'by itself'}.`,
    running: 'It is still running.',
    columns: ['Name', 'Company', 'Details'],
  },
  de: {
    ...REPORT_WORDS.de,
    started: (title: string, at: string, by: string): string =>
      `${title} begonnen ${at} durch ${by}.`,
    ended: (at: string, by: string | null): string =>
      `Beendet ${at} ${by ? `durch ${by}` : 'von selbst'}.`,
    running: 'Er läuft noch.',
    columns: ['Name', 'Firma', 'Einzelheiten'],
  },
};

const COLUMN_WIDTHS = [3, 2, 5];
/** Those whom the fire brigade must look for come first. */
const TABLE_ORDER: readonly EntryStatus[] = [
  'missing',
  'probably_left',
  'safe',
  'left',
];

export function rollCallReport(
  rollCall: RollCall,
  { language, settings, by, at }: ReportContext,
): PdfReport {
  const page = PAGE_WORDS[language];
  const { siteName, timezone } = settings;
  return withRollCall(
    {
      language,
      title: rollCallTitle(rollCall.drill, language),
      lines: [
        page.site(siteName, timezone),
        page.made(wallTime(at, timezone), by),
      ],
      tables: [],
    },
    rollCall,
    settings,
  );
}

/** The report with a roll call's result among its lines, and its people after its tables. */
export function withRollCall(
  report: PdfReport,
  rollCall: RollCall,
  { timezone }: Settings,
): PdfReport {
  const { language } = report;
  const [page, words] = [PAGE_WORDS[language], ROLL_CALL_WORDS[language]];
  const { counts, endedAt } = rollCall;
  const shown = (time: string): string => wallTime(Date.parse(time), timezone);
  const title = rollCallTitle(rollCall.drill, language);
  const tally = (status: EntryStatus): string =>
    `${words.status[status]} ${counts[status]}`;
  const listed = rollCall.entries
    .map(entry => ({ entry, keys: listingKeysOf(entry) }))
    .sort(inListOrder);

  return {
    ...report,
    lines: [
      ...report.lines,
      `${page.started(title, shown(rollCall.startedAt), rollCall.startedBy)} ${
        endedAt ? page.ended(shown(endedAt), rollCall.endedBy) : page.running
      }`,
      `${progressLine(counts, language)}: ${entryStatus.options.map(tally).join(' · ')}`,
      ...gapLines(rollCall.gaps, language),
    ],
    tables: [
      ...report.tables,
      ...TABLE_ORDER.map(status => ({
        heading: `${title}: ${tally(status)}`,
        columns: page.columns.map((column, index) => ({
          title: column,
          width: COLUMN_WIDTHS[index] ?? 1,
        })),
        rows: listed
          .filter(({ entry }) => entry.status === status)
          .map(({ entry }) => [
            personName(entry, language),
            entry.company ?? '',
            entryRemarks(entry, language, shown).join('\n'),
          ]),
      })).filter(table => table.rows.length > 0),
    ],
  };
}
