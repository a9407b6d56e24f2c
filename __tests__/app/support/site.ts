import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Agent, globalAgent } from 'node:https';
import type {
  BarrierControls,
  HubControls,
  PresentedCredential,
  SimulatorView,
  SiteControls,
} from '../../../demo/controls';
import { named } from '../../../demo/plan';
import type { Barrier } from '../../../domain/barrier';
import type { Group } from '../../../domain/group';
import type { Role } from '../../../domain/roles';
import type { SiteOptions } from '../../../e2e/support/site';
import { apiClient } from '../../support/apiClient';

interface Started {
  url: string;
  ca: string;
  users: Record<
    Role,
    { id: string; name: string; email: string; token: string }
  >;
  barriers: Barrier[];
  groups: Group[];
}

/** The certificates that the simulated phone trusts. */
export const trusted: string[] = [];

/** A real backend and real hubs on simulated barriers, in a process of their own. */
export async function startSite(options: SiteOptions = {}) {
  const child = fork(require.resolve('./siteProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  child.send(options);
  const [{ url, ca, users, barriers, groups }] = (await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The site did not start'))),
  ])) as [Started];

  trusted.push(ca);
  globalAgent.options.ca = trusted;
  const agent = new Agent({ ca });
  const as = (role: Role) => ({
    ...users[role],
    ...apiClient(() => url, agent, users[role].token),
  });
  const { ok: simulator } = apiClient(() => `${url}/simulator`, agent);

  return {
    url,
    admin: as('admin'),
    operator: as('operator'),
    service: as('service'),
    viewer: as('viewer'),
    barrierId: (name: string) => named(barriers, name).id,
    groupId: (name: string) => named(groups, name).id,
    /** The simulated steel: its true position, loops, inputs and relays. */
    async machine(name: string) {
      const { hubs }: SimulatorView = await simulator.get('/state');
      return named(
        hubs.flatMap(hub => hub.barriers),
        name,
      );
    },
    setSite: (controls: SiteControls) => simulator.put('/site', controls),
    setHub: (name: string, controls: HubControls) =>
      simulator.put(`/hubs/${encodeURIComponent(name)}`, controls),
    setBarrier: (name: string, controls: BarrierControls) =>
      simulator.put(`/barriers/${encodeURIComponent(name)}`, controls),
    present: async (
      name: string,
      read: PresentedCredential,
    ): Promise<boolean> =>
      (
        await simulator.post(
          `/barriers/${encodeURIComponent(name)}/reads`,
          read,
        )
      ).opened,
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
