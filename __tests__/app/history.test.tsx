import * as fs from '@dr.pogodin/react-native-fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import type { Movement } from '../../domain/movement';
import {
  matcherOf,
  withArrivals,
} from '../../src/features/history/utils/liveRows';
import { signIn, type Site, startSite } from './support';

const { files } = fs as unknown as { files: Map<string, Buffer> };

describe('on a phone', () => {
  let site: Site;
  beforeAll(async () => {
    site = await startSite();
    await site.admin.ok.post('/permissions', {
      holderName: 'Delivery van 4',
      holderKind: 'vehicle',
      credentials: [{ method: 'plate', value: 'B-XY-123' }],
      targets: [site.barrierId('South gate')],
      validFrom: '2020-01-01T00:00:00Z',
    });
  });
  afterAll(() => site.stop());

  test('a viewer sees a denial arrive and why, gets no command, and shares the export', async () => {
    await signIn(site, 'viewer', { path: 'history' });
    await screen.findByText('No movements yet');
    await site.present('North gate', {
      method: 'anpr',
      value: 'bxy123',
      direction: 'in',
    });
    fireEvent.press(
      await screen.findByRole('button', {
        name: /Denied: barrier not covered/,
      }),
    );
    expect(
      await screen.findByText(
        'The permission names neither North gate nor a group of it',
      ),
    ).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Open once' })).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Export' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));
    await waitFor(() =>
      expect(Share.open).toHaveBeenCalledWith(
        expect.objectContaining({ type: 'text/csv' }),
      ),
    );
    expect([...files.values()].join()).toContain(
      'North gate,in,anpr,denied,barrier not covered,Delivery van 4,B-XY-123',
    );
    await waitFor(() =>
      expect(screen.queryByText('Export movements')).toBeNull(),
    );
  });

  test('a denial names the profile that covers the gate, and the year in which a long block ends', async () => {
    const { ok } = site.admin;
    const plate = { method: 'plate', value: 'B-AN-555' };
    const profile = await ok.post('/profiles', {
      name: 'Deliveries',
      targets: [site.barrierId('North gate')],
    });
    await ok.post('/permissions', {
      holderName: 'Tipper lorry',
      holderKind: 'vehicle',
      credentials: [plate],
      profileIds: [profile.id],
      validFrom: '2020-01-01T00:00:00Z',
    });
    await ok.post('/blocks', {
      ...plate,
      reason: 'Banned',
      until: '2099-06-01T10:00:00Z',
    });
    await signIn(site, 'viewer', { path: 'history' });
    await site.present('North gate', {
      ...plate,
      method: 'anpr',
      direction: 'in',
    });
    fireEvent.press(
      await screen.findByRole('button', { name: /Denied: blocked/ }),
    );
    expect(
      await screen.findByText('The profile names North gate'),
    ).toBeTruthy();
    expect(screen.getByText(/blocked until .*2099/)).toBeTruthy();
  });
});

describe('live rows', () => {
  const row = (id: string, hour: number, more: Partial<Movement> = {}) =>
    ({
      id,
      at: `2027-01-06T${hour}:00:00.000Z`,
      barrierId: 'north',
      result: 'granted',
      holderName: null,
      plate: null,
      ...more,
    }) as Movement;
  const pages = [
    { items: [row('d', 18), row('c', 16)], next: 'more', keptSince: '' },
    { items: [row('b', 14), row('a', 12)], next: 'more', keptSince: '' },
  ];
  const granted = matcherOf({ result: 'granted' }, [], 'Europe/Berlin');
  const after = (...arrivals: Movement[]) =>
    withArrivals(pages, arrivals, granted)
      .flatMap(page => page.items.map(({ id }) => id))
      .join('');

  test('a late report takes its place in time, or waits for its page', () => {
    expect(after(row('N', 19), row('L', 15), row('O', 10), row('S', 18))).toBe(
      'NSdcLba',
    );
  });

  test('a row that a fetch has already brought is not doubled, and an undelivered grant leaves the granted', () => {
    expect(
      after(
        row('d', 18),
        row('b', 14, { result: 'denied', undelivered: true }),
      ),
    ).toBe('dca');
  });

  test("an arrival must fit the group, the site's day and the search", () => {
    const groups = [
      { id: 'yard', name: 'Yard', barrierIds: ['north'], scheduleId: null },
    ];
    const matches = matcherOf(
      { groupId: 'yard', to: '2027-01-06', q: 'b xy' },
      groups,
      'Europe/Berlin',
    );
    const van = { plate: 'B-XY-123' };
    expect(
      [
        row('', 22, van),
        row('', 23, van),
        row('', 22),
        row('', 22, { ...van, barrierId: 'south' }),
      ].map(matches),
    ).toEqual([true, false, false, false]);
  });
});
