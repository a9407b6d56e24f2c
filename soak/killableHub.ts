import path from 'node:path';
import { run } from '../__tests__/support/command';
import { until, type Rig } from './rig';

export interface HubSetup {
  /** The bundle of `hubProcess.ts`. */
  file: string;
  url: string;
  key: string;
  channels: readonly string[];
}

/** A hub in a process of its own, which keeps its folder when it is killed. */
export class KillableHub {
  private process: ReturnType<typeof run>;
  private earlierOutput = '';
  /** To the present run. */
  private presented: { channel: string; tag: string }[] = [];

  constructor(
    private readonly rig: Rig,
    private readonly setup: HubSetup,
  ) {
    this.process = this.start();
    rig.atEnd(() => this.process.kill());
  }

  /** Of all its runs. */
  output(): string {
    return this.earlierOutput + this.process.output();
  }

  get hasStarted(): boolean {
    return /^started$/m.test(this.process.output());
  }

  private tell(line: string): void {
    this.process.child.stdin.write(`${line}\n`);
  }

  present(channel: string, tag: string): void {
    this.presented.push({ channel, tag });
    this.tell(`${channel} ${tag}`);
  }

  /** How many reads have not ended there. */
  waitingAt(channel: string): number {
    const output = this.process.output();
    this.presented = this.presented.filter(
      ({ tag }) => !output.includes(`read ${tag} `),
    );
    return this.presented.filter(each => each.channel === channel).length;
  }

  async killAndRestart(): Promise<void> {
    await this.process.kill();
    this.earlierOutput += this.process.output();
    this.presented = [];
    this.process = this.start();
    await this.process.says(/^started$/m);
  }

  drained(): Promise<void> {
    return until('the hub has reported everything', () => {
      this.tell('drained?');
      return this.process.output().includes('drained');
    });
  }

  private start(): ReturnType<typeof run> {
    const { file, url, key, channels } = this.setup;
    const started = run(file, [], {
      SETUP: JSON.stringify({
        address: { url, ca: this.rig.ca, key },
        folder: path.join(this.rig.dataDir, 'hub'),
        channels,
      }),
    });
    started.child.stdin.on('error', () => {});
    return started;
  }
}
