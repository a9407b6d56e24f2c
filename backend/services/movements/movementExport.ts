import type { Readable } from 'node:stream';
import {
  MAX_PDF_MOVEMENTS,
  type Movement,
  type MovementExportQuery,
  movementFor,
} from '../../../domain/movement';
import { siteDateOf, type Span } from '../../../domain/siteTime';
import { DAY, HOUR, MAX_RANGE_DAYS } from '../../../domain/time';
import {
  exportFileName,
  filterPhrases,
} from '../../../domain/words/movementFilter';
import type { Principal } from '../../principal';
import type { LogPosition } from '../../database/queries/streams';
import { type CsvRow, csvStream } from '../../export/csv';
import {
  CSV_HEAD,
  movementCsvRow,
  movementReport,
} from '../../export/movements';
import { renderPdf } from '../../export/pdf';
import type { Context } from '../../context';
import { invalid } from '../../refusal';
import type { MovementReader } from './movementReader';
import { rangeOf } from '../paging';
import type { Layout } from '../setup/layout';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';

interface Deps {
  layout: Layout;
  settings: SiteSettings;
  activity: Activity;
}

const FOUND_AT_ONCE = 2000;
/** Few enough that they never hold up a barrier, and are garbage so soon that V8 keeps them out of its old heap. */
const WRITTEN_AT_ONCE = 100;
/** The range may hold a day of 25 hours. */
const LONGEST_RANGE = MAX_RANGE_DAYS * DAY + HOUR;

export interface MovementFile {
  name: string;
  body: Buffer | Readable;
}

export class MovementExport {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
    private readonly reader: MovementReader,
  ) {}

  async create(
    principal: Principal,
    query: MovementExportQuery,
  ): Promise<MovementFile> {
    const { timezone } = this.deps.settings.current();
    const range = await this.allowedRange(principal, query, timezone);
    const wording = {
      lang: query.lang,
      zone: timezone,
      places: [
        query.groupId && this.deps.layout.group(query.groupId)?.name,
        query.barrierId && this.reader.barrierName(query.barrierId),
      ],
    };
    const filter = filterPhrases(query, wording);
    const body =
      query.format === 'csv'
        ? csvStream(this.csvRows(principal, query, range), query.lang)
        : await this.pdf(principal, query, range, filter);
    await this.context.db.commit(
      this.deps.activity.exported(principal, 'movements', query.format, {
        note:
          filterPhrases(query, { ...wording, anonymous: true }).join(' · ') ||
          null,
      }),
    );
    return {
      name: exportFileName(
        filter,
        siteDateOf(this.reader.keptSince(), timezone),
      ),
      body,
    };
  }

  /** An open-ended range is as long as the movements in it. */
  private async allowedRange(
    principal: Principal,
    query: MovementExportQuery,
    zone: string,
  ): Promise<Span> {
    const range = rangeOf(query, zone);
    const earliest =
      (query.to ? range.end : this.context.clock.now()) - LONGEST_RANGE;
    const tooLong = query.from
      ? range.start < earliest
      : (
          await this.reader.find(
            principal,
            query,
            { start: 0, end: earliest },
            1,
          )
        ).length > 0;
    if (tooLong)
      throw invalid(
        'from',
        `Choose at most ${MAX_RANGE_DAYS} days`,
        'range_too_long',
      );
    return range;
  }

  private async load(
    principal: Principal,
    positions: LogPosition[],
  ): Promise<Movement[]> {
    const movements = await this.reader.bySeq(positions.map(({ seq }) => seq));
    return movements.map(each => movementFor(principal, each));
  }

  private async *csvRows(
    principal: Principal,
    query: MovementExportQuery,
    range: Span,
  ): AsyncGenerator<CsvRow[]> {
    const { timezone } = this.deps.settings.current();
    yield [CSV_HEAD];
    let after: LogPosition | undefined;
    do {
      const positions = await this.reader.find(
        principal,
        query,
        range,
        FOUND_AT_ONCE,
        after,
      );
      for (let first = 0; first < positions.length; first += WRITTEN_AT_ONCE) {
        const movements = await this.load(
          principal,
          positions.slice(first, first + WRITTEN_AT_ONCE),
        );
        yield movements.map(each => movementCsvRow(each, timezone, query.lang));
      }
      after = positions[FOUND_AT_ONCE - 1];
    } while (after);
  }

  private async pdf(
    principal: Principal,
    query: MovementExportQuery,
    range: Span,
    filter: string[],
  ): Promise<Buffer> {
    const positions = await this.reader.find(
      principal,
      query,
      range,
      MAX_PDF_MOVEMENTS + 1,
    );
    if (positions.length > MAX_PDF_MOVEMENTS) {
      throw invalid(
        'format',
        `A PDF holds at most ${MAX_PDF_MOVEMENTS} movements. Export CSV, or narrow the filter`,
        'pdf_too_long',
      );
    }
    return renderPdf(
      movementReport(await this.load(principal, positions), {
        settings: this.deps.settings.current(),
        lang: query.lang,
        filter,
        keptSince: this.reader.keptSince(),
        by: principal.name,
        at: this.context.clock.now(),
      }),
    );
  }
}
