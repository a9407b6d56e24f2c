import { randomInt } from 'node:crypto';
import type { CredentialMethod } from '../domain/access/credentials';
import type { PresentedCredential } from './controls';
import type { Holder, SampleSite } from './sites/sampleSite';

export type Visit = { barrier: string } & (
  | { kind: 'credential'; read: PresentedCredential }
  | { kind: 'exit' }
  | { kind: 'visitor' }
);

/** The reader that takes each kind of credential. */
export const READERS: Record<CredentialMethod, PresentedCredential['method']> =
  {
    plate: 'anpr',
    rfid: 'rfid',
    qr: 'qr',
    phone: 'phone',
    pin: 'pin',
    remote: 'remote',
    keyswitch: 'keyswitch',
  };

export function anyOf<Item>(items: readonly Item[]): Item {
  return items[randomInt(items.length)]!;
}

function visitBy({ credentials, vehicleClass, visits }: Holder): Visit {
  const credential = credentials.length > 0 ? anyOf(credentials) : undefined;
  const read: PresentedCredential = credential
    ? {
        method: READERS[credential.method],
        value: credential.value ?? undefined,
        direction: 'in',
      }
    : {
        method: 'vehicle_ai',
        vehicleClass: vehicleClass ?? undefined,
        direction: 'in',
      };
  return { kind: 'credential', barrier: anyOf(visits), read };
}

function stranger(barrier: string): Visit {
  const value = `${anyOf(['B', 'H', 'K', 'OD', 'PI'])}-${anyOf(['AK', 'JM', 'TR', 'WS'])}-${randomInt(10, 999)}`;
  return {
    kind: 'credential',
    barrier,
    read: {
      method: 'anpr',
      value,
      vehicleClass: anyOf(['car', 'van', 'truck']),
      direction: 'in',
    },
  };
}

/** A working day's comings and goings, in no order. */
export function dayOfVisits({
  holders,
  mainEntrance: barrier,
}: SampleSite): Visit[] {
  const about = (mean: number, visit: () => Visit): Visit[] =>
    Array.from(
      {
        length: Math.floor(mean * (0.6 + 0.8 * Math.random()) + Math.random()),
      },
      visit,
    );
  const regulars = holders.flatMap(holder =>
    about(holder.visitsADay, () => visitBy(holder)),
  );
  return [
    ...regulars,
    ...about(regulars.length * 0.25, () => ({ kind: 'exit', barrier })),
    ...about(regulars.length * 0.05, () => ({ kind: 'visitor', barrier })),
    ...about(regulars.length * 0.05, () => stranger(barrier)),
  ];
}
