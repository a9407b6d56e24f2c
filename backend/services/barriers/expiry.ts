import type { Barrier } from '../../../domain/barrier';
import { manualStateAfterExpiry } from '../../../domain/policy';
import type { Context } from '../../context';
import type { BarrierStates } from './barrierStates';
import { editManualState, type ManualStates } from './manualStates';

/** Stores the end of each hold, convoy and timed output, so that setting the date back cannot revive it. */
export function recordExpiries(
  { clock, log }: Context,
  {
    states,
    manualStates,
  }: { states: BarrierStates; manualStates: ManualStates },
): void {
  function check({ id }: Barrier): void {
    const [inputs, now] = [states.policyInputs(id), clock.now()];
    if (manualStateAfterExpiry(inputs, now) === inputs.manual) return;
    manualStates
      .commit([
        editManualState(id, manual =>
          manualStateAfterExpiry({ ...inputs, manual }, now),
        ),
      ])
      .catch((err: unknown) =>
        log.error({ err }, 'the end of a timer not saved'),
      );
  }

  states.all().forEach(check);
  states.on('barrier', (next, previous) => {
    if (next.intent !== previous?.intent) check(next);
  });
}
