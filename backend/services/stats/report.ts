import {
  dateOf,
  denialPercent,
  methodsByUse,
  type Outcomes,
  type Stats,
} from '../../../domain/stats';
import type { Language } from '../../../domain/vocabulary';
import { MOVEMENT_WORDS } from '../../../domain/words/movements';
import { denialRateText, STATS_WORDS } from '../../../domain/words/stats';
import { csvText } from '../../export/csv';
import { renderPdf, type PdfColumn } from '../../export/pdf';

export function statsCsv({ buckets }: Stats, language: Language): string {
  const days = buckets.map(day => [
    dateOf(day),
    day.granted,
    day.denied,
    denialPercent(day),
  ]);
  return csvText(
    [['date', 'granted', 'denied', 'denial_rate_percent'], ...days],
    language,
  );
}

export function statsPdf(
  stats: Stats,
  place: { siteName: string; barrierName?: string },
  language: Language,
): Promise<Buffer> {
  const words = STATS_WORDS[language];
  const label = (title: string): PdfColumn => ({ title, width: 1 });
  const figure = (title: string): PdfColumn => ({
    title,
    width: 1,
    align: 'right',
  });
  const outcomeColumns = [words.granted, words.denied, words.denialRate].map(
    figure,
  );
  const cellsOf = (row: Outcomes): string[] => [
    `${row.granted}`,
    `${row.denied}`,
    denialRateText(row, language),
  ];

  return renderPdf({
    language,
    title: `${words.title}: ${place.siteName}`,
    lines: [
      place.barrierName ?? words.allBarriers,
      `${stats.from} – ${stats.to} (${stats.timezone})`,
    ],
    tables: [
      {
        heading: words.totals,
        columns: [...outcomeColumns, figure(words.faults)],
        rows: [[...cellsOf(stats), `${stats.faults}`]],
      },
      {
        heading: words.byMethod,
        columns: [label(words.method), figure(words.movements)],
        rows: methodsByUse(stats).map(method => [
          MOVEMENT_WORDS[language].method[method],
          `${stats.byMethod[method]}`,
        ]),
      },
      {
        heading: words.byDay,
        columns: [label(words.date), ...outcomeColumns],
        rows: stats.buckets.map(day => [dateOf(day), ...cellsOf(day)]),
      },
    ],
  });
}
