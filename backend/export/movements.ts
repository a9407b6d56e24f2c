import { wasDecidedOffline, type Movement } from '../../domain/movement';
import type { Settings } from '../../domain/settings';
import { siteDateOf } from '../../domain/siteTime';
import type { Language } from '../../domain/vocabulary';
import { methodWord, MOVEMENT_WORDS } from '../../domain/words/movements';
import type { CsvRow } from './csv';
import type { PdfReport } from './pdf';
import { wallTime } from './wallTime';

export const CSV_HEAD: CsvRow = [
  'site_time',
  'barrier',
  'direction',
  'method',
  'result',
  'reason',
  'holder',
  'plate',
  'reading',
  'operator',
  'note',
  'remark',
  'reason_code',
  'at',
  'received_at',
  'id',
  'outcome',
  'vehicle_class',
  'company',
  'decided_by',
];

const PDF_WORDS = {
  en: {
    title: 'Movement history',
    columns: [
      'Time',
      'Barrier',
      'Direction',
      'Method',
      'Holder or plate',
      'Result',
      'Reason',
    ],
    count: (count: number, zone: string): string =>
      `Movements: ${count}, newest first. Times are in ${zone}.`,
    kept: (date: string): string => `History is kept since ${date}.`,
    made: (by: string, at: string): string => `Exported by ${by}, ${at}.`,
    filter: 'Filter',
  },
  de: {
    title: 'Bewegungsverlauf',
    columns: [
      'Zeit',
      'Anlage',
      'Richtung',
      'Methode',
      'Inhaber oder Kennzeichen',
      'Ergebnis',
      'Grund',
    ],
    count: (count: number, zone: string): string =>
      `Bewegungen: ${count}, neueste zuerst. Zeiten in ${zone}.`,
    kept: (date: string): string => `Der Verlauf reicht zurück bis ${date}.`,
    made: (by: string, at: string): string => `Exportiert von ${by}, ${at}.`,
    filter: 'Filter',
  },
} satisfies Record<Language, unknown>;
const COLUMN_WIDTHS = [14, 20, 7.5, 11, 24, 9, 23];

function joined(
  parts: readonly (string | null | undefined | false)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

function remarkOn({ undelivered, flagged }: Movement, lang: Language): string {
  const words = MOVEMENT_WORDS[lang];
  return joined([undelivered && words.undelivered, flagged && words.flagged]);
}

export function movementCsvRow(
  movement: Movement,
  zone: string,
  lang: Language,
): CsvRow {
  return [
    wallTime(Date.parse(movement.at), zone),
    movement.barrierName,
    movement.direction,
    // Hubs report a fire opening with the method `loop`.
    movement.reasonCode === 'fire_input' ? 'fire_input' : movement.method,
    movement.result,
    MOVEMENT_WORDS[lang].reason[movement.reasonCode],
    movement.holderName,
    movement.plate,
    movement.reading,
    movement.userName,
    movement.note,
    remarkOn(movement, lang),
    movement.reasonCode,
    movement.at,
    movement.receivedAt,
    movement.id,
    movement.outcome,
    movement.vehicleClass,
    movement.company,
    movement.decidedBy,
  ];
}

export interface ReportContext {
  settings: Settings;
  lang: Language;
  /** A phrase for each filter. */
  filter: string[];
  keptSince: number;
  by: string;
  at: number;
}

export function movementReport(
  movements: readonly Movement[],
  context: ReportContext,
): PdfReport {
  const {
    lang,
    settings: { siteName, timezone },
  } = context;
  const [words, page] = [MOVEMENT_WORDS[lang], PDF_WORDS[lang]];
  const filter = joined(context.filter);
  return {
    language: lang,
    title: `${page.title}: ${siteName}`,
    landscape: true,
    lines: [
      ...(filter ? [`${page.filter}: ${filter}`] : []),
      `${page.count(movements.length, timezone)} ${page.kept(siteDateOf(context.keptSince, timezone))}`,
      page.made(context.by, wallTime(context.at, timezone)),
    ],
    tables: [
      {
        columns: page.columns.map((title, index) => ({
          title,
          width: COLUMN_WIDTHS[index] ?? 1,
        })),
        rows: movements.map(each => [
          wallTime(Date.parse(each.at), timezone),
          each.barrierName,
          each.direction === 'none' ? '' : words.direction[each.direction],
          methodWord(words, each) ?? '',
          joined([
            joined([each.holderName, each.plate, each.userName]) ||
              each.reading,
            each.vehicleClass,
            each.company,
          ]),
          each.result ? words.result[each.result] : '',
          joined([
            words.reason[each.reasonCode],
            each.outcome && words.outcome[each.outcome],
            each.note,
            wasDecidedOffline(each) && words.decidedOffline,
            remarkOn(each, lang),
          ]),
        ]),
      },
    ],
  };
}
