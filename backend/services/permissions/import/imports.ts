import { foldWords } from '../../../../domain/access/search';
import { hasEnded } from '../../../../domain/permission';
import type {
  ImportProblem,
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '../../../../domain/permissionImport';
import type { Context } from '../../../context';
import type { Principal } from '../../../principal';
import { invalid } from '../../../refusal';
import type { SiteSettings } from '../../accounts/settings';
import { inSlices } from '../../inSlices';
import type { Permissions } from '../permissions';
import type { PermissionWriter } from '../permissionWriter';
import type { Profiles } from '../profiles';
import { companyKeyOf } from '../storedPermission';
import { Columns } from './columns';
import { type DateField, type DateOrder, orderOf } from './dates';
import { type ListedHolder, listedHolder, oneLine } from './listedHolder';
import { type Match, matchRows } from './matching';
import { changesOf, faultOf } from './report';
import { type Reading, RowDraft } from './rowDrafts';
import { readTable, type Table } from './sheets';

interface Deps {
  writer: PermissionWriter;
  permissions: Permissions;
  profiles: Profiles;
  settings: SiteSettings;
}

const FAULTS_PER_ROW = 5;

type Report = (step: ImportProgress['step'], share: number) => void;

/** Reads a list of holders from a spreadsheet, and saves all of it or nothing. */
export class Imports {
  private readonly underWay = new Map<string, ImportProgress>();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  progress({ id }: Principal): ImportProgress {
    return this.underWay.get(id) ?? { step: null, share: 0 };
  }

  /** With problems and no `skipProblems`, the result says what would have been saved. */
  async run(
    principal: Principal,
    file: Buffer,
    query: ImportQuery,
  ): Promise<ImportResult> {
    const { writer, profiles } = this.deps;
    if (query.profileId && !profiles.byId.has(query.profileId))
      throw invalid('profileId', 'No such profile');
    const report: Report = (step, share) =>
      this.underWay.set(principal.id, { step, share });
    try {
      report('reading', 0);
      const table = await readTable(file, query.sheet);
      const job = (): Promise<ImportResult> =>
        this.apply(principal, table, query, report);
      return await (query.dryRun ? job() : writer.inTurn(job));
    } finally {
      this.underWay.delete(principal.id);
    }
  }

  private async apply(
    principal: Principal,
    table: Table,
    query: ImportQuery,
    report: Report,
  ): Promise<ImportResult> {
    const { writer } = this.deps;
    const columns = new Columns(table, query.columns);
    const problems = columns
      .faults()
      .map(fault => columns.problem(table.header.number, fault));
    const isReadable = problems.length === 0;
    const holders = await this.holdersIn(
      isReadable ? table.rows : [],
      columns,
      report,
    );
    const reading = this.readingOf(holders, columns, query);
    const matches = await matchRows(this.context.db, holders, (listed, old) =>
      new RowDraft(listed, old, reading).keepsDates(),
    );

    const drafts: RowDraft[] = [];
    await inSlices(holders, (slice, share) => {
      report('checking', share / 3);
      for (const listed of slice) {
        const { old, otherRow } = matches.get(listed) ?? {};
        const draft = new RowDraft(listed, old, reading).read();
        const faults = otherRow
          ? [
              {
                field: 'name',
                cause: 'Another row is about the same holder',
                otherRow,
              } as const,
            ]
          : draft.faults.slice(0, FAULTS_PER_ROW);
        if (faults.length === 0) drafts.push(draft);
        problems.push(
          ...faults.map(fault => columns.problem(draft.row, fault)),
        );
      }
    });
    const plan = await writer.plan(drafts, share =>
      report('checking', (1 + 2 * share) / 3),
    );
    const edits = plan.edits.map(edit => ({
      ...edit,
      row: drafts[edit.index]?.row ?? 0,
    }));
    const rowOf = new Map(edits.map(({ after, row }) => [after.id, row]));
    for (const { index, refusal } of plan.problems) {
      const draft = drafts[index];
      if (draft)
        problems.push(
          columns.problem(
            draft.row,
            faultOf(refusal, draft, id => rowOf.get(id)),
          ),
        );
    }

    const missing =
      query.listMissing && isReadable
        ? await this.missing(principal, holders, matches, problems)
        : undefined;
    if (!query.dryRun && (problems.length === 0 || query.skipProblems))
      await writer.commit(principal, plan.edits, share =>
        report('saving', share),
      );
    const updated = edits.filter(({ before }) => before).length;
    return {
      created: edits.length - updated,
      updated,
      unchanged: plan.unchanged,
      problems: problems.sort((one, other) => one.row - other.row),
      columns: columns.describe(),
      sheet: table.name,
      sheets: table.sheets,
      changes: changesOf(edits, reading),
      stillRevoked: drafts
        .filter(each => each.namesRevoked)
        .map(({ row }) => row),
      missing,
    };
  }

  private async holdersIn(
    rows: Table['rows'],
    columns: Columns,
    report: Report,
  ): Promise<ListedHolder[]> {
    const { country } = this.deps.settings.current();
    const { digest } = this.context.secrets;
    const holders: ListedHolder[] = [];
    await inSlices(rows, (slice, share) => {
      report('reading', share);
      holders.push(
        ...slice.map(row => listedHolder(row, columns, country, digest)),
      );
    });
    // A row with nothing but a remark is as good as empty.
    return holders.filter(({ cells }) => [...cells.values()].some(Boolean));
  }

  private readingOf(
    holders: readonly ListedHolder[],
    columns: Columns,
    query: ImportQuery,
  ): Reading {
    const { timezone, country } = this.deps.settings.current();
    const orderIn = (field: DateField): DateOrder | null =>
      orderOf(holders.map(({ cells }) => cells.get(field) ?? ''));
    return {
      timezone,
      country,
      profiles: this.deps.profiles.byId,
      now: this.context.clock.now(),
      columns,
      orders: { validFrom: orderIn('validFrom'), validTo: orderIn('validTo') },
      defaultProfileId: query.profileId,
    };
  }

  /** Visitors and whole vehicle classes are in no staff list, and a row with a problem may still be about its namesake. */
  private async missing(
    principal: Principal,
    holders: readonly ListedHolder[],
    matches: ReadonlyMap<ListedHolder, Match>,
    problems: readonly ImportProblem[],
  ): Promise<ImportResult['missing']> {
    const listed = new Set([...matches.values()].map(({ old }) => old.id));
    const doubtful = new Set(problems.map(({ row }) => row));
    const names = new Set(
      holders
        .filter(({ row }) => doubtful.has(row.number))
        .map(({ name }) => foldWords(name ?? '')),
    );
    const companies = new Set(
      holders.map(({ cells }) =>
        companyKeyOf(oneLine(cells.get('company') ?? '')),
      ),
    );
    const namesCompanies = [...companies].some(Boolean);
    const now = this.context.clock.now();
    const missing: ImportResult['missing'] = [];
    for await (const page of this.deps.permissions.pages(principal, {}))
      for (const each of page) {
        const { id, holderName, company } = each;
        if (
          listed.has(id) ||
          each.host ||
          each.anyOfClass ||
          hasEnded(each, now)
        )
          continue;
        if (namesCompanies && !companies.has(companyKeyOf(company))) continue;
        if (!names.has(foldWords(holderName)))
          missing.push({ id, holderName, company });
      }
    return missing;
  }
}
