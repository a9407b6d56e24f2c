import type { Barrier } from '../../../domain/barrier';
import { manualStateAtNewLock } from '../../../domain/policy';
import { editManualState, type ManualEdit } from '../barriers/manualStates';
import type { CommandEffects } from '../commands/commandEffects';
import { orderOf, type Sender } from '../commands/commandRow';

export function soundSirens(member: Barrier, at: number): ManualEdit {
  return editManualState(member.id, manual => manualStateAtNewLock(manual, at));
}

/** When a drill becomes real or a lock widens, a siren that was silenced or has timed out must sound again. */
export function soundSirensAgain(
  effects: CommandEffects,
  member: Barrier,
  sender: Sender,
  at: number,
): ManualEdit[] {
  if (member.lock !== 'emergency') return [];
  return member.outputs
    .filter(
      ({ name, inEmergency }) =>
        inEmergency === 'on' && !member.intent.outputs[name]?.on,
    )
    .map(({ name }) =>
      effects.applyOrder(
        member.id,
        orderOf({ action: 'output_on', outputName: name }, sender),
        at,
      ),
    );
}
