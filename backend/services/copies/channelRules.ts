import { hash } from 'node:crypto';
import { type ChannelRules, rulesOf } from '../../../domain/hubRules';
import type { SiteSettings } from '../accounts/settings';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Layout } from '../setup/layout';

interface Deps {
  layout: Layout;
  states: BarrierStates;
  settings: SiteSettings;
}

/** Null for a channel that is no barrier. */
export function rulesAt(
  { layout, states }: Deps,
  controllerId: string,
  channel: string,
): ChannelRules | null {
  const id = layout.barrierIdAt(controllerId, channel);
  if (!id) return null;
  const inputs = states.policyInputs(id);
  return rulesOf(inputs, {
    groupIds: layout.groupIdsOf(id),
    panicTarget: layout.panicTargetOf(inputs.setup),
  });
}

/** Tells of each edit that may change rules: with the barriers that it concerns, or null for all. */
export function onRulesEdited(
  { layout, settings }: Deps,
  listener: (barrierIds: ReadonlySet<string> | null) => void,
): void {
  settings.onChange(() => listener(null));
  // A group that is emptied changes what the panic inputs of other barriers lock.
  layout.on('groups', () => listener(null));
  layout.on('barriers', ids => listener(new Set(ids)));
}

const CHANNELS_A_SLICE = 20;

/** Stands for all of a hub's rules, so that an edit which it lacks can be told, also after a restart. */
export class RuleDigests {
  private readonly byBarrier = new Map<string, string>();

  constructor(private readonly deps: Deps) {
    onRulesEdited(deps, ids => {
      if (!ids) this.byBarrier.clear();
      for (const id of ids ?? []) this.byBarrier.delete(id);
    });
  }

  async of(controllerId: string, pause: () => Promise<void>): Promise<string> {
    const digests: string[] = [];
    let made = 0;
    for (const [channel, id] of this.deps.layout.channelsOf(controllerId)) {
      const known = this.byBarrier.get(id);
      digests.push(known ?? this.make(controllerId, channel, id));
      if (!known && ++made % CHANNELS_A_SLICE === 0) await pause();
    }
    return hash('sha256', digests.sort().join(), 'base64url');
  }

  /** What operators ordered is left out: a hub that is away gets no orders, and old ones end there by themselves. */
  private make(controllerId: string, channel: string, id: string): string {
    const rules = rulesAt(this.deps, controllerId, channel);
    const setUp = { ...rules, channel, overrides: null, windowSuspended: null };
    const digest = hash('sha256', JSON.stringify(setUp), 'base64url');
    this.byBarrier.set(id, digest);
    return digest;
  }
}
