import type { ReaderProblem } from '../../domain/channelHealth';
import type { Log } from '../log';
import { Signal } from '../signal';

/** One garbled message is noise on the line. */
const SKIPS_IN_A_ROW = 3;

/** Notices a reader whose messages keep being skipped. Heartbeats and filtered messages count neither way. */
export class ReaderHealth {
  readonly problem = new Signal<ReaderProblem>();
  private skips = 0;

  constructor(
    private readonly reader: string,
    private readonly log: Log,
  ) {}

  skipped(cause: ReaderProblem['cause'], detail: string): void {
    const { reader } = this;
    this.log.warn(`Skipped a reading from ${reader}: ${detail}`);
    this.skips += 1;
    if (this.skips >= SKIPS_IN_A_ROW && this.problem.value?.cause !== cause)
      this.problem.set({ reader, cause, detail });
  }

  read(): void {
    this.skips = 0;
    this.problem.set(null);
  }
}
