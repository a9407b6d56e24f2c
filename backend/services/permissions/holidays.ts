import type { Cancel } from '../../../domain/clock';
import type {
  Holiday,
  HolidayInput,
  HolidayRegion,
} from '../../../domain/holiday';
import { siteDateOf } from '../../../domain/siteTime';
import { HOUR } from '../../../domain/time';
import type { Context } from '../../context';
import { afterwards, type Change } from '../../database/change';
import { loadDocuments, saveDocument } from '../../database/queries/documents';
import { newId } from '../../newId';
import type { Principal } from '../../principal';
import { found, invalid } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import { oneAtATime } from '../oneAtATime';
import type { Layout } from '../setup/layout';
import type { AccessChanges } from './accessChanges';
import { publicHolidays, regionsOf } from './publicHolidays';

interface Deps {
  layout: Layout;
  settings: SiteSettings;
  activity: Activity;
  accessChanges: AccessChanges;
}

interface Calendar {
  holidays: Holiday[];
  /** Each year is filled once, so a public holiday that an admin deleted stays deleted. */
  filled: { country: string; region: string | null; years: number[] } | null;
}

const DOCUMENT = 'site';
const MOST_HOLIDAYS = 1000;

/** The site's one holiday calendar. Once in use, it holds the public holidays of this year and the next. */
export class Holidays {
  private readonly inTurn = oneAtATime();
  private calendar: Calendar = { holidays: [], filled: null };
  private allDates: ReadonlySet<string> = new Set();
  private readonly cancel: Cancel;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    this.cancel = context.clock.every(HOUR, () => this.keepFilled());
    deps.settings.onChange(() => this.keepFilled());
  }

  static async load(context: Context, deps: Deps): Promise<Holidays> {
    const stored = await loadDocuments<Calendar>(context.db, 'holidayCalendar');
    const holidays = new Holidays(context, deps);
    holidays.adopt(stored.get(DOCUMENT) ?? holidays.calendar);
    return holidays;
  }

  stop(): Promise<void> {
    this.cancel();
    return this.inTurn(() => Promise.resolve());
  }

  dates(): ReadonlySet<string> {
    return this.allDates;
  }

  list(): Holiday[] {
    return this.calendar.holidays;
  }

  get(id: string): Holiday {
    return found(
      this.list().find(each => each.id === id),
      'holiday',
    );
  }

  create(input: HolidayInput, principal: Principal | null): Promise<Holiday> {
    return this.inTurn(() => {
      if (this.list().length >= MOST_HOLIDAYS)
        throw invalid('date', 'The calendar is full. Delete past holidays');
      return this.save(
        { ...input, id: newId(), public: false },
        undefined,
        principal,
      );
    });
  }

  update(
    id: string,
    input: Partial<HolidayInput>,
    principal: Principal,
  ): Promise<Holiday> {
    return this.inTurn(() => {
      const before = this.get(id);
      return this.save(
        { ...before, ...input, public: false },
        before,
        principal,
      );
    });
  }

  remove(id: string, principal: Principal): Promise<void> {
    return this.inTurn(() => {
      const before = this.get(id);
      const { name } = before;
      return this.store(
        {
          ...this.calendar,
          holidays: this.list().filter(each => each !== before),
        },
        this.deps.activity.edit(principal, 'holiday', { id, name }, { before }),
      );
    });
  }

  async region(): Promise<HolidayRegion> {
    const { country } = this.deps.settings.current();
    const { filled } = this.calendar;
    return {
      country,
      region: filled?.region ?? null,
      filledThrough: filled && Math.max(...filled.years),
      regions: await regionsOf(country),
    };
  }

  /** Replaces the public holidays with those of this region. What admins added or edited stays. */
  setRegion(
    principal: Principal | null,
    region: string | null,
  ): Promise<HolidayRegion> {
    return this.inTurn(async () => {
      const before = await this.region();
      if (region && !before.regions.some(({ code }) => code === region))
        throw invalid('region', 'No such region in this country');
      const { siteName } = this.deps.settings.current();
      await this.store(
        await this.refilled(region),
        this.deps.activity.edit(
          principal,
          'holidays',
          { id: DOCUMENT, name: siteName },
          { before: { region: before.region }, after: { region } },
        ),
      );
      return this.region();
    });
  }

  /** Called when a rule begins to depend on holidays, which an empty calendar would silently ignore. */
  fillOnce(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.calendar.filled) await this.store(await this.refilled(null));
    });
  }

  /** Follows a new year, and a change of the site's country. */
  private keepFilled(): void {
    this.inTurn(async () => {
      const { filled } = this.calendar;
      if (!filled) return;
      const year = this.thisYear();
      if (filled.country !== this.deps.settings.current().country)
        return this.store(await this.refilled(null));
      // Not simply those after the last one, which a wrong date may have put far ahead.
      const years = [year, year + 1].filter(
        each => !filled.years.includes(each),
      );
      if (years.length > 0)
        await this.store(
          await this.extended(this.calendar, filled.region, years),
        );
    }).catch((err: unknown) =>
      this.context.log.error({ err }, 'The holiday calendar was not filled'),
    );
  }

  private refilled(region: string | null): Promise<Calendar> {
    const year = this.thisYear();
    const own = this.list().filter(each => !each.public);
    return this.extended({ holidays: own, filled: null }, region, [
      year,
      year + 1,
    ]);
  }

  private async extended(
    { holidays: kept, filled }: Calendar,
    region: string | null,
    years: readonly number[],
  ): Promise<Calendar> {
    const { country } = this.deps.settings.current();
    const dates = new Set(kept.map(({ date }) => date));
    const added = (await publicHolidays(country, region, years))
      .filter(({ date }) => !dates.has(date))
      .map(each => ({ ...each, id: newId(), public: true }));
    return {
      holidays: [...kept, ...added],
      filled: { country, region, years: [...(filled?.years ?? []), ...years] },
    };
  }

  private thisYear(): number {
    const { timezone } = this.deps.settings.current();
    return Number(siteDateOf(this.context.clock.now(), timezone).slice(0, 4));
  }

  private async save(
    after: Holiday,
    before: Holiday | undefined,
    principal: Principal | null,
  ): Promise<Holiday> {
    const { id, name, date } = after;
    const others = this.list().filter(each => each !== before);
    await this.store(
      { ...this.calendar, holidays: [...others, after] },
      this.deps.activity.edit(
        principal,
        'holiday',
        { id, name },
        {
          before: before && { name: before.name, date: before.date },
          after: { name, date },
        },
      ),
    );
    return after;
  }

  private store(calendar: Calendar, logged: Change[] = []): Promise<void> {
    calendar.holidays.sort((one, other) => one.date.localeCompare(other.date));
    return this.context.db.commit([
      saveDocument('holidayCalendar', DOCUMENT, calendar),
      ...logged,
      afterwards(() => this.adopt(calendar)),
      this.deps.accessChanges.announce('holidays', []),
    ]);
  }

  private adopt(calendar: Calendar): void {
    this.calendar = calendar;
    this.allDates = new Set(calendar.holidays.map(({ date }) => date));
    this.deps.layout.setHolidays(this.allDates);
  }
}
