import { setTimeout as sleep } from 'node:timers/promises';
import { isPassive } from '../hub/wiring';
import { SECOND } from '../domain/time';
import { readingKind } from '../domain/vocabulary';
import type { Hardware, Machine } from './hardware';
import type { SampleSite } from './sites/sampleSite';
import { anyOf, dayOfVisits, type Visit } from './visits';

const VISIT_EVERY_MS = 12 * SECOND;
const PATIENCE_SECONDS = 45;

/** Traffic keeps away from a barrier that somebody is trying things on. */
function isIdle({ barrier }: Machine): boolean {
  const { position, loop, exit, fault } = barrier.snapshot();
  return position === 'closed' && !loop && !exit && fault === null;
}

async function driveThroughOnceOpen({ barrier }: Machine): Promise<void> {
  for (let waited = 0; waited < PATIENCE_SECONDS; waited += 1) {
    await sleep(SECOND);
    if (barrier.position === 'open') {
      return barrier.driveThrough(1.5 * SECOND);
    }
  }
  barrier.setExit(false);
}

/** Gentle comings and goings, and sensors that drift. */
export class Traffic {
  flowing = true;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly site: SampleSite,
    private readonly hardware: Hardware,
  ) {}

  start(): void {
    this.timer = setInterval(() => {
      if (this.flowing) {
        this.driftSensors();
        void this.play(anyOf(dayOfVisits(this.site)));
      }
    }, VISIT_EVERY_MS);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async play(visit: Visit): Promise<void> {
    const machine = this.hardware.machine(visit.barrier);
    // Letting a visitor in is the user's job.
    if (visit.kind === 'visitor' || !isIdle(machine)) {
      return;
    }
    if (visit.kind === 'exit') {
      machine.barrier.setExit(true);
    } else {
      await machine.present(visit.read);
      if (isPassive(machine.type)) return;
    }
    // A vehicle that was denied waits too, in case the desk lets it in.
    await driveThroughOnceOpen(machine);
  }

  private driftSensors(): void {
    for (const { name, hardware } of this.site.hubs.flatMap(
      hub => hub.barriers,
    )) {
      for (const kind of readingKind.exclude(['loop_occupied']).options) {
        const usual = hardware?.sensors?.[kind];
        if (usual !== undefined) {
          this.hardware
            .machine(name)
            .barrier.setSensor(
              kind,
              Math.round(usual * (0.92 + 0.16 * Math.random())),
            );
        }
      }
    }
  }
}
