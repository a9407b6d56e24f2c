import type { Backend } from '../backend';
import type { Principal } from '../backend/principal';
import { HOUR, toIso } from '../domain/time';
import { recordVisit } from './past';
import { named } from './plan';
import type { SampleSite } from './sites/sampleSite';

const SHARE_AT_WORK = 0.6;
const SHIFT_MS = 8 * HOUR;

/** Brings in some of those who may enter at this hour, so that a roll call has people to call on any day. */
export async function fillShift(
  backend: Backend,
  site: SampleSite,
  desk: Principal,
): Promise<void> {
  const { services, context } = backend;
  const barriers = services.barriers.list();
  const atWork = site.holders.filter(() => Math.random() < SHARE_AT_WORK);
  await Promise.all(
    atWork.map(async ({ credentials: [credential], visits: [barrier] }) => {
      if (!barrier || !credential?.value || credential.method === 'pin') return;
      const method = credential.method === 'plate' ? 'anpr' : credential.method;
      const { value } = credential;
      const at = Math.floor(context.clock.now() - Math.random() * SHIFT_MS);
      const { result } = await services.decisions.tryOut({
        barrierId: named(barriers, barrier).id,
        method,
        value,
        at: toIso(at),
      });
      if (result === 'denied') return;
      const read = { method, value, direction: 'in' } as const;
      await recordVisit(
        backend,
        desk,
        { kind: 'credential', barrier, read },
        at,
        'passed',
      );
    }),
  );
}
