import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Alert } from '../../domain/alert';
import type { Controller } from '../../domain/controller';
import type { Channel, Recipient } from '../../domain/recipient';
import type { Settings } from '../../domain/settings';
import type { Language } from '../../domain/vocabulary';
import {
  ALERT_WORDS,
  alertDetail,
  alertTitle,
} from '../../domain/words/alerts';
import type { Wording } from './carrier';

export interface Mention {
  alert: Alert;
  /** Of its barrier, or of the barriers under its emergency lock. */
  controllers: () => Controller[];
}

/** Alerts of one code that share a message. */
export type Mentions = readonly [Mention, ...Mention[]];

const MOST_LISTED: Record<Channel, number> = { email: 50, sms: 3 };

/** The most urgent words come first, because a gateway may cut a text after one SMS. */
export function compose(
  mentions: Mentions,
  {
    channel,
    isServiceProvider,
    language,
    afterMinutes,
  }: Pick<
    Recipient,
    'channel' | 'isServiceProvider' | 'language' | 'afterMinutes'
  >,
  { siteName, timezone }: Settings,
): Wording {
  const words = ALERT_WORDS[language];
  const [{ alert: first }] = mentions;
  const listed = mentions.slice(0, MOST_LISTED[channel]);
  const title = `${alertTitle(first, language)} - ${siteName}`;
  const others = (count: number): string =>
    count > 0 ? words.more(count) : '';

  const lines = [
    title,
    ...listed.map(({ alert }) => alertDetail(alert, language)),
    others(mentions.length - listed.length),
    format(
      first.occurrences.at(-1)?.at ?? first.at,
      'yyyy-MM-dd HH:mm:ss xxx',
      { in: tz(timezone) },
    ),
    first.count > 1 && words.times(first.count),
    afterMinutes !== null &&
      first.code !== 'emergency_released' &&
      first.state === 'active' &&
      words.unacknowledged,
    ...(isServiceProvider
      ? describeControllers(listed, channel, language)
      : [
          first.by && `${words.by}: ${first.by}`,
          first.note && `${words.note}: ${first.note}`,
        ]),
  ];
  return {
    subject:
      `[${words.severity[first.severity]}] ${title}: ${first.name} ${others(mentions.length - 1)}`.trim(),
    text: lines.filter(Boolean).join('\n'),
  };
}

/** Rewrites the note in a composed text, where it is the last line, and nothing else. */
export function rewriteNoteIn(
  text: string,
  rewrite: (note: string) => string,
): string {
  const labels = Object.values(ALERT_WORDS).map(words => words.note);
  return text.replace(
    new RegExp(`(?<=\\n(?:${labels.join('|')}): )[^\\n]+$`),
    note => rewrite(note),
  );
}

/** Removes the lines that name a user and quote their note, which end a composed text. */
export function withoutUserAndNote(text: string): string {
  const labels = Object.values(ALERT_WORDS).flatMap(({ by, note }) => [
    by,
    note,
  ]);
  return text.replace(
    new RegExp(`(?:\\n(?:${labels.join('|')}): [^\\n]*)+$`),
    '',
  );
}

function describeControllers(
  mentions: readonly Mention[],
  channel: Channel,
  language: Language,
): string[] {
  const lines = mentions
    .flatMap(({ controllers }) => controllers())
    .map(controller => describeController(controller, language));
  return [...new Set(lines)].slice(0, MOST_LISTED[channel]);
}

function describeController(
  controller: Controller,
  language: Language,
): string {
  const words = ALERT_WORDS[language];
  const { name, model, serial, firmware } = controller;
  const facts = [
    model,
    serial && `${words.serial} ${serial}`,
    firmware && `${words.firmware} ${firmware}`,
  ];
  return [`${words.controller} ${name}`, ...facts].filter(Boolean).join(', ');
}
