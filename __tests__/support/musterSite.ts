import { scriptedSite } from './scriptedSite';

/** A gate at the site's edge and a door within it, with short ways to make holders and move them about. */
export async function musterSite(gate: object = { leavesSite: true }) {
  const site = await scriptedSite({
    gate: { name: 'North gate', ...gate },
    door: { name: 'Warehouse door', type: 'door' },
  });
  type Channel = keyof typeof site.ids;
  const tagOf = (name: string) => name.replaceAll(' ', '');
  const permit = (holderName: string, more: object = {}) =>
    site.admin.ok.post('/permissions', {
      holderName,
      holderKind: 'person',
      credentials: [{ method: 'rfid', value: tagOf(holderName) }],
      targets: Object.values(site.ids),
      validFrom: '2027-01-01T00:00:00+01:00',
      ...more,
    });
  async function badge(name: string, channel: Channel, direction = 'in') {
    await site.clock.advance(10);
    return site.hub.read(channel, {
      method: 'rfid',
      value: tagOf(name),
      direction,
    });
  }
  const list = (query = '') => site.operator.ok.get(`/on-site${query}`);

  return Object.assign(site, {
    permit,
    badge,
    list,
    async arrive(name: string, company?: string) {
      await permit(name, { company });
      return badge(name, 'gate');
    },
    names: async (query?: string) =>
      (await list(query)).items.map(
        (each: any) => each.holderName ?? each.plate,
      ),
    /** The desk opens the gate for a vehicle that was denied. */
    async letThrough(plate: string, direction: string) {
      await site.clock.advance(10);
      const denial = await site.hub.read('gate', {
        method: 'anpr',
        value: plate,
        direction,
      });
      await site.command({
        action: 'open',
        barrierId: site.ids.gate,
        movementId: denial.id,
      });
    },
    /** Moves the date on, with the hub still connected. */
    skipHours: (hours: number) =>
      site.clock.setDate(site.clock.now() + hours * 3_600_000),
    async restart() {
      await site.backend.restart();
      await site.reconnect();
    },
  });
}
