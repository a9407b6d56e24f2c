import type { BarrierSetup } from '../../../domain/barrier';
import type { FromHubOf } from '../../../domain/hubMessages';
import { fromIso } from '../../../domain/time';
import type { Context } from '../../context';
import { afterwards, deleteRows, type Change } from '../../database/change';
import { loadDocuments, saveDocument } from '../../database/queries/documents';

interface Vacancy {
  /** As it was set up on that channel. */
  barrier: BarrierSetup;
  since: number;
}

/** The last barrier of each channel that lost one. A hub that was away goes on working it, and reports that later. */
export class VacatedChannels {
  private constructor(
    private readonly context: Context,
    private readonly byController: Map<string, Vacancy[]>,
  ) {}

  static async load(context: Context): Promise<VacatedChannels> {
    return new VacatedChannels(
      context,
      await loadDocuments<Vacancy[]>(context.db, 'vacatedChannels'),
    );
  }

  /** To be committed with the edit that moves or deletes the barrier. */
  vacate(barrier: BarrierSetup): Change[] {
    const { controllerId, channel } = barrier;
    const vacancies = [
      ...this.of(controllerId).filter(each => each.barrier.channel !== channel),
      { barrier, since: this.context.clock.now() },
    ];
    return [
      saveDocument('vacatedChannels', controllerId, vacancies),
      afterwards(() => this.byController.set(controllerId, vacancies)),
    ];
  }

  forget(controllerId: string): Change[] {
    return [
      deleteRows('vacatedChannels', { id: controllerId }),
      afterwards(() => this.byController.delete(controllerId)),
    ];
  }

  /** The barrier that a report from a channel with none is about. What happens once the hub knows is about no barrier. */
  barrierOf(
    controllerId: string,
    report: FromHubOf<'ack' | 'event'>,
  ): BarrierSetup | undefined {
    const vacancy = this.of(controllerId).find(
      ({ barrier }) => barrier.channel === report.channel,
    );
    if (!vacancy) return undefined;
    // These two count only if their command or movement was at that barrier.
    const isAbout =
      report.type === 'ack' ||
      report.kind === 'outcome' ||
      (report.hadPolicy ?? (fromIso(report.at) ?? Infinity) <= vacancy.since);
    return isAbout ? vacancy.barrier : undefined;
  }

  private of(controllerId: string): Vacancy[] {
    return this.byController.get(controllerId) ?? [];
  }
}
