import type { EmergencyRecord } from '../../domain/emergency';
import {
  EMERGENCY_WORDS,
  emergencyTitle,
  lockedBy,
  timelineRows,
} from '../../domain/words/emergencies';
import type { PdfReport } from './pdf';
import { REPORT_WORDS, type ReportContext } from './reportWords';
import { wallTime } from './wallTime';

const PAGE_WORDS = {
  en: {
    ...REPORT_WORDS.en,
    locked: (at: string, by: string): string => `Locked ${at} by ${by}.`,
    released: (at: string, by: string | null): string =>
      `Released ${at} by ${by}.`,
    inForce: 'The lock still stands.',
    moreAttempts:
      'Only the last denied attempts are listed. The history has them all.',
    barriers: 'Barriers',
    barrier: 'Barrier',
    firstSecured: 'First secured',
    never: 'Never',
    atRelease: 'At the release',
    now: 'Now',
    timeline: 'Timeline',
    columns: ['Time', 'What', 'Details'],
  },
  de: {
    ...REPORT_WORDS.de,
    locked: (at: string, by: string): string => `Gesperrt ${at} durch ${by}.`,
    released: (at: string, by: string | null): string =>
      `Aufgehoben ${at} durch ${by}.`,
    inForce: 'Die Sperre besteht noch.',
    moreAttempts:
      'Nur die letzten abgewiesenen Versuche sind aufgeführt. Der Verlauf enthält alle.',
    barriers: 'Anlagen',
    barrier: 'Anlage',
    firstSecured: 'Erstmals gesichert',
    never: 'Nie',
    atRelease: 'Beim Aufheben',
    now: 'Jetzt',
    timeline: 'Ablauf',
    columns: ['Zeit', 'Was', 'Einzelheiten'],
  },
};

export function emergencyReport(
  record: EmergencyRecord,
  { language, settings, by, at }: ReportContext,
): PdfReport {
  const [page, words] = [PAGE_WORDS[language], EMERGENCY_WORDS[language]];
  const shown = (time: string | number): string =>
    wallTime(new Date(time).getTime(), settings.timezone);
  const firstSecured = new Map(
    record.timeline
      .filter(entry => entry.kind === 'secured')
      .reverse()
      .map(entry => [entry.barrierId, shown(entry.at)]),
  );

  return {
    language,
    title: emergencyTitle(record, language),
    lines: [
      page.site(settings.siteName, settings.timezone),
      page.locked(shown(record.startedAt), lockedBy(record, language)),
      record.releasedAt
        ? page.released(shown(record.releasedAt), record.releasedBy)
        : page.inForce,
      page.made(shown(at), by),
      ...(record.omittedEntries > 0
        ? [words.omitted(record.omittedEntries)]
        : []),
      ...(record.moreAttempts ? [page.moreAttempts] : []),
      ...(record.moreOpenings ? [words.moreOpenings] : []),
    ],
    tables: [
      {
        heading: page.barriers,
        columns: [
          { title: page.barrier, width: 3 },
          { title: page.firstSecured, width: 2 },
          { title: record.releasedAt ? page.atRelease : page.now, width: 4 },
        ],
        rows: record.members.map(member => [
          member.name,
          firstSecured.get(member.barrierId) ?? page.never,
          [
            (member.securedAtRelease ?? member.secured)
              ? words.secured
              : words.notSecured,
            member.whyAtRelease && words.why[member.whyAtRelease],
            member.why && words.why[member.why],
          ]
            .filter(Boolean)
            .join(' · '),
        ]),
      },
      {
        heading: page.timeline,
        columns: page.columns.map((title, index) => ({
          title,
          width: index + 2,
        })),
        rows: timelineRows(record, language).map(row => [
          shown(row.at),
          row.what,
          row.detail,
        ]),
      },
    ],
  };
}
