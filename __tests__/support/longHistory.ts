import { v7 } from 'uuid';
import type { Check } from '../../domain/access/checks';
import { matchKey } from '../../domain/access/credentials';
import { DAY, toIso } from '../../domain/time';
import { highest } from '../../backend/database/queries/streams';
import { MovementCategories } from '../../backend/services/movements/categories';
import { MovementLog } from '../../backend/services/movements/movementLog';
import type { NewMovement } from '../../backend/services/movements/newMovement';
import { PictureFolder } from '../../backend/services/pictures/pictureFolder';
import { WebhookQueue } from '../../backend/services/webhooks/webhookQueue';
import type { TestBackend } from './backend';

const FLEETS = ['Delivery van', 'Tanker', 'Pool car', 'Shuttle'];
const CREWS = [
  'Night shift badge',
  'Workshop badge',
  'Visitor pass',
  'Cleaning crew',
];
const SYLLABLES = [
  'ha',
  'ver',
  'lo',
  'mar',
  'ken',
  'dro',
  'si',
  'tal',
  'bu',
  'ner',
  'wes',
  'ko',
  'fa',
  'rin',
  'gel',
  'po',
];
const DISTRICTS = ['B', 'HH', 'M', 'K', 'F', 'GÖ', 'HB', 'LG', 'PI', 'WL'];
const DENIALS = [
  'outside_validity',
  'outside_weekly_window',
  'barrier_not_covered',
  'revoked',
  'barrier_locked',
] as const;
const CHECKS: Check[] = [
  { check: 'emergency_lock', passed: true, lockName: null },
  { check: 'credential', passed: true, anyOfClass: null },
  { check: 'revocation', passed: true, revoked: null },
  {
    check: 'validity',
    passed: true,
    validFrom: '2026-01-01T00:00:00.000Z',
    validTo: null,
  },
  { check: 'weekly_window', passed: true, windows: [] },
  { check: 'coverage', passed: true, groupName: 'Everywhere' },
  { check: 'barrier_lock', passed: true, lockedBy: null, lockNote: null },
];
const BATCH = 5000;

export function seededRandom(seed: number) {
  const next = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return Object.assign(next, {
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(next() * items.length)]!,
  });
}

function plateOf(n: number) {
  const letter = (place: number) =>
    String.fromCharCode(65 + (Math.floor(n / place) % 26));
  return `${DISTRICTS[n % 10]}-${letter(10)}${letter(260)}-${Math.floor(n / 6760) + 100}`;
}

/** Even numbers are vehicles with a plate, odd ones people with a tag. */
export function holderNumber(n: number) {
  const half = Math.floor(n / 2);
  const firm = [1, 16, 256]
    .map(place => SYLLABLES[Math.floor(half / 4 / place) % 16])
    .join('');
  const isVehicle = n % 2 === 0;
  const name = `${firm[0]!.toUpperCase()}${firm.slice(1)} ${(isVehicle ? FLEETS : CREWS)[half % 4]} ${half}`;
  const tag = ((n * 2_654_435_761) % 2 ** 32).toString(16).padStart(8, '0');
  return isVehicle
    ? ({ name, method: 'anpr', kind: 'plate', value: plateOf(half) } as const)
    : ({ name, method: 'rfid', kind: 'rfid', value: tag } as const);
}

/**
 * Fills a backend with 88 days of uneven traffic: vehicles keep to the even barriers and people to the odd
 * ones, and a few holders and barriers are far busier than the rest. It restarts the backend afterwards.
 */
export async function fillHistory(
  backend: TestBackend,
  sizes: {
    barriers: number;
    permissions: number;
    movements: number;
    companies?: number;
  },
) {
  const { admin, services, context } = backend;
  const { db, clock } = context;
  const controller = await admin.ok.post('/controllers', { name: 'Hub 1' });
  const barriers: { id: string; name: string; channel: string }[] = [];
  for (let n = 0; n < sizes.barriers; n += 1) {
    barriers.push(
      await admin.ok.post('/barriers', {
        controllerId: controller.id,
        channel: `c${n}`,
        name: `Gate ${n}`,
        type: 'barrier',
        lat: 53.5,
        lng: 10,
      }),
    );
  }
  const group = (name: string, members: typeof barriers) =>
    admin.ok.post('/groups', { name, barrierIds: members.map(({ id }) => id) });
  const groups = [
    await group('Everywhere', barriers),
    await group(
      'Doors',
      barriers.filter((_, n) => n % 2),
    ),
    await group('Far side', barriers.slice(-3)),
  ];

  const start = clock.now() - 88 * DAY;
  for (let first = 0; first < sizes.permissions; first += BATCH) {
    const { edits } = await services.permissionWriter.plan(
      Array.from(
        { length: Math.min(BATCH, sizes.permissions - first) },
        (_, offset) => {
          const { name, kind, value } = holderNumber(first + offset);
          const fields = {
            holderName: name,
            company: sizes.companies
              ? `Firm ${(first + offset) % sizes.companies}`
              : null,
            holderKind: kind === 'plate' ? 'vehicle' : 'person',
            credentials: [{ method: kind, value }],
            targets: [groups[0].id],
            validFrom: toIso(start),
          };
          return { fields };
        },
      ),
    );
    await services.permissionWriter.inTurn(() =>
      services.permissionWriter.commit(null, edits),
    );
  }
  const holders = await db.read
    .selectFrom('holders')
    .select(['id', 'permissionId', 'name'])
    .orderBy('id')
    .execute();

  const random = seededRandom(11);
  const skewed = (count: number) => Math.floor(random() ** 2 * count);
  function movement(n: number): NewMovement {
    const at = start + Math.floor((n / sizes.movements) * 88 * DAY);
    const place = (odd: number) =>
      barriers[skewed(sizes.barriers / 2) * 2 + odd]!;
    const common = {
      id: v7(),
      at,
      receivedAt: at,
      barrier: place(0),
      direction: 'in',
      result: 'granted',
      checks: CHECKS,
    } as const;
    const roll = random();
    if (roll < 0.15)
      return {
        ...common,
        method: 'loop',
        direction: 'out',
        reasonCode: 'free_exit',
      };
    if (roll < 0.2)
      return {
        ...common,
        method: 'cloud',
        reasonCode: 'opened_by_operator',
        user: backend.operator,
        note: 'courier',
      };
    if (roll < 0.24) {
      const plate = plateOf(sizes.permissions + Math.floor(random() * 3e6));
      return {
        ...common,
        method: 'anpr',
        result: 'denied',
        reasonCode: 'unknown_credential',
        plate,
        reading: plate,
        credentialKey: matchKey('plate', plate),
      };
    }
    const number = skewed(sizes.permissions);
    const { method, kind, value } = holderNumber(number);
    return {
      ...common,
      method,
      barrier: place(number % 2),
      holder: holders[number],
      plate: kind === 'plate' ? value : null,
      reading: value,
      credentialKey: matchKey(kind, value),
      ...(roll < 0.27
        ? { result: 'denied', reasonCode: DENIALS[skewed(DENIALS.length)]! }
        : {
            reasonCode: 'valid_permission',
            outcome: roll < 0.29 ? 'nobody_passed' : 'passed',
          }),
    };
  }

  const log = new MovementLog(
    context,
    {
      states: services.states,
      categories: await MovementCategories.load(db),
      pictureFolder: await PictureFolder.load(context),
      webhookQueue: await WebhookQueue.load(context),
    },
    await highest(db, 'movements', 'seq'),
  );
  for (let first = 0; first < sizes.movements; first += BATCH) {
    await db.commit(
      Array.from(
        { length: Math.min(BATCH, sizes.movements - first) },
        (_, offset) => log.record(movement(first + offset)),
      ).flat(),
    );
  }
  await backend.restart();
  return { controller, barriers, groups, holders };
}
