import { barrierPlan, type Site, type SiteOptions } from './site';

const LONGEST_NAME = 100;
/** Marks a text as holding one of these names. */
export const FILLER = /Zufahrt am Westhafen|Werksgelaendezufahrt/;

const spaced = (start: string) =>
  start.padEnd(LONGEST_NAME - 1, ' Zufahrt am Westhafen') + '.';
export const unbroken = (start: string, length = LONGEST_NAME) =>
  start.padEnd(length, 'Werksgelaendezufahrt');

export const LONG_NAMES: SiteOptions = {
  settings: { siteName: unbroken('Site') },
  plan: {
    hubs: [
      {
        name: unbroken('Hub'),
        barriers: [
          barrierPlan(unbroken('Gate'), 0, {
            channel: unbroken('channel', 64),
            camera: true,
            leavesSite: true,
            outputs: [
              {
                name: unbroken('relay', 64),
                label: unbroken('Light'),
                icon: 'light',
                kind: 'latch',
                followsNight: true,
              },
            ],
          }),
          barrierPlan(spaced('Door'), 1, { type: 'door' }),
        ],
      },
    ],
    groups: [
      { name: unbroken('Group'), barriers: [unbroken('Gate'), spaced('Door')] },
    ],
  },
};

/** Gives a site of `LONG_NAMES` one of everything else, and answers with their ids. */
export async function fillWithLongNames(site: Site) {
  const { ok } = site.admin;
  const barrier = site.barrier(unbroken('Gate'));
  const group = site.group(unbroken('Group'));
  const address = `${unbroken('desk', 64)}@${unbroken('site', 60)}.example`;
  await ok.put(`/users/${site.admin.id}`, { name: unbroken('Admin') });
  const user = await ok.put(`/users/${site.viewer.id}`, {
    name: spaced('Viewer'),
    email: address,
  });
  const schedule = await ok.post('/schedules', {
    name: unbroken('Schedule'),
    timezone: 'America/Argentina/Rio_Gallegos',
    windows: [{ day: 1, start: '08:00', end: '00:00', mode: 'access_only' }],
    exceptions: [{ date: '2099-12-24', mode: 'normally_closed' }],
  });
  await ok.put(`/groups/${group.id}`, { scheduleId: schedule.id });
  const profile = await ok.post('/profiles', {
    name: unbroken('Profile'),
    targets: [barrier.id, group.id],
  });
  const holiday = await ok.post('/holidays', {
    name: unbroken('Holiday'),
    date: '2099-12-24',
  });
  await ok.post('/blocks', {
    method: 'rfid',
    value: 'CD'.repeat(32),
    reason: unbroken('Reason', 500),
  });
  const permission = await ok.post('/permissions', {
    holderName: unbroken('Holder'),
    holderKind: 'vehicle',
    company: unbroken('Company'),
    host: unbroken('Host'),
    profileIds: [profile.id],
    credentials: [
      { method: 'plate', value: 'WWW-WW-12345' },
      { method: 'rfid', value: 'AB'.repeat(32) },
      { method: 'qr' },
    ],
    targets: [barrier.id, group.id],
    validFrom: '2020-01-01T00:00:00Z',
    validTo: '2099-01-01T00:00:00Z',
  });
  await site.present(barrier.name, {
    method: 'anpr',
    direction: 'in',
    value: 'WWW-WW-12345',
  });
  await ok.post('/commands', {
    action: 'emergency_lock',
    barrierId: site.barrier(spaced('Door')).id,
    note: unbroken('Note', 500),
  });
  // For ten seconds a lock opens its sheet for whoever set it.
  await site.clock.skip(10_000);
  const [emergency] = (await ok.get('/emergencies')).items;
  const recipient = await ok.post('/recipients', {
    channel: 'email',
    address,
    severities: ['critical'],
  });
  const plan = await ok.post('/plans', { name: unbroken('Plan') });
  await ok.put(
    `/plans/${plan.id}/image`,
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 10"/>',
    ),
  );
  const rollCall = await ok.post('/roll-calls', {});
  await ok.post(`/roll-calls/${rollCall.id}/entries`, {
    holderName: unbroken('Added'),
    company: unbroken('Company'),
  });
  const apiKey = await ok.post('/api-keys', {
    name: unbroken('Key'),
    role: 'permissions',
    expiresAt: '2099-01-01T00:00:00Z',
  });
  const webhook = await ok.post('/webhooks', {
    name: unbroken('Webhook'),
    url: `${site.url}/${'path'.repeat(100)}`,
    events: ['movement', 'alert', 'emergency', 'barrier'],
    includePersonalData: true,
    active: false,
  });
  return {
    apiKey: apiKey.id,
    webhook: webhook.id,
    plan: plan.id,
    barrier: barrier.id,
    controller: barrier.controllerId,
    group: group.id,
    user: user.id,
    schedule: schedule.id,
    permission: permission.id,
    profile: profile.id,
    holiday: holiday.id,
    emergency: emergency.id,
    rollCall: rollCall.id,
    recipient: recipient.id,
  };
}
