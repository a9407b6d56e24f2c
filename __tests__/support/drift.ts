import { DAY } from '../../domain/time';
import type { TestBackend } from './backend';
import type { FakeClock } from './fakeClock';

/** Moves the date on without running any timers, a day at a time, which the backend does not take for a jump. */
export async function driftDays(backend: TestBackend<FakeClock>, days: number) {
  for (let day = 0; day < days; day += 1) {
    backend.clock.setDate(backend.clock.now() + DAY);
    await backend.services.retention.checkDate();
  }
}
