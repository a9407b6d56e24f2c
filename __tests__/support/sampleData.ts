import type { ApiClient } from './apiClient';
import { ScriptedHub } from './scriptedHub';

const SAMPLE_PIN = '004821';

const LISTS = [
  '/settings',
  '/users',
  '/groups',
  '/schedules',
  '/permissions',
  '/movements',
  '/recipients',
  '/alerts',
];

/** A small site with a row of most kinds, made through the API. The east gate is left under an emergency lock. */
export async function fillSite(
  backend: { url: string; ca: string },
  admin: ApiClient,
) {
  const { ok } = admin;
  await ok.put('/settings', { siteName: 'Hof Süd', retentionDays: 3650 });
  const { id: controllerId, key } = await ok.post('/controllers', {
    name: 'Hub 1',
  });
  const schedule = await ok.post('/schedules', {
    name: 'Weekdays',
    timezone: 'Europe/Berlin',
    windows: [{ day: 1, start: '08:00', end: '17:00', mode: 'access_only' }],
    exceptions: [],
  });
  const place = { controllerId, type: 'gate', lat: 53.5412345, lng: 9.98 };
  const north = await ok.post('/barriers', {
    ...place,
    channel: 'north',
    name: 'Tor Süd; Hof',
  });
  const east = await ok.post('/barriers', {
    ...place,
    channel: 'east',
    name: 'East gate',
  });
  await ok.post('/groups', {
    name: 'Yard',
    barrierIds: [north.id, east.id],
    scheduleId: schedule.id,
  });
  await ok.post('/permissions', {
    holderName: 'Łódź van "4"',
    holderKind: 'vehicle',
    targets: [north.id],
    validFrom: '2020-01-01T00:00:00Z',
    credentials: [
      { method: 'plate', value: 'B-XY-123' },
      { method: 'pin', value: SAMPLE_PIN },
      { method: 'qr' },
    ],
  });

  const hub = await ScriptedHub.connect(backend, key, {
    channels: { north: [], east: [] },
  });
  await hub.read('north', { method: 'anpr', value: 'B-XY-123' });
  await hub.read('north', { method: 'anpr', value: 'HH-KL-105' });
  hub.send({
    type: 'reading',
    channel: 'north',
    kind: 'noise_db',
    value: 48.5,
  });
  await ok.post('/commands', {
    action: 'emergency_lock',
    barrierId: east.id,
    note: 'Spill',
  });
  await hub.settle();
  await hub.close();
  await ok.post('/recipients', {
    channel: 'email',
    address: 'desk@example.org',
    severities: ['critical'],
  });
  return { key: key as string };
}

/** What an admin sees of the site, apart from what changes with the hub's link. */
export async function siteAsSeen(admin: ApiClient) {
  const lists = await Promise.all(
    LISTS.map(async list => {
      const body = await admin.ok.get(list);
      return [list, body.items ?? body];
    }),
  );
  const { items } = await admin.ok.get('/barriers');
  return {
    ...Object.fromEntries(lists),
    barriers: items
      .map(({ id, name, lat, lock }: any) => ({ id, name, lat, lock }))
      .sort((a: any, b: any) => (a.id < b.id ? -1 : 1)),
  };
}

/** The same after a restore, without the alerts that the restore itself causes. */
export function withoutRestoreAlerts(seen: any) {
  const alerts = seen['/alerts'].filter(
    ({ code }: any) => code !== 'restored' && code !== 'date_jumped',
  );
  return { ...seen, '/alerts': alerts };
}

/** The controller key and the PIN both depend on the secret key. */
export async function pinOpens(
  backend: { url: string; ca: string },
  key: string,
) {
  const hub = await ScriptedHub.connect(backend, key, {
    channels: { north: [], east: [] },
  });
  const { granted } = await hub.read('north', {
    method: 'pin',
    value: SAMPLE_PIN,
  });
  await hub.close();
  return granted;
}
