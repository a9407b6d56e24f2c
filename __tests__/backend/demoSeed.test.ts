import { expect, test } from 'vitest';
import { addVisitors } from '../../demo/holders';
import { sampleCredentials } from '../../demo/samples';
import { seed } from '../../demo/seed';
import { logisticsPark } from '../../demo/sites/logisticsPark';
import { backendForTest } from '../backend/server/support';

test('the sample site has tenants, visitors, a block and a past with outcomes', async () => {
  const backend = await backendForTest({ empty: true });
  await seed(backend, logisticsPark);
  const items = async (path: string) =>
    (await backend.admin.ok.get(path)).items;

  expect(await items('/permissions/companies')).toHaveLength(5);
  expect(await items('/permissions?endingSoon=true')).not.toEqual([]);
  expect(await items('/permissions?q=Lift')).toMatchObject([
    { host: 'Site office', entries: 1 },
  ]);
  expect(await items('/blocks')).toMatchObject([
    { holderName: 'Tipper lorry' },
  ]);
  expect(await items('/movements?outcome=nobody_passed')).not.toEqual([]);
  for (const { outcome } of await items('/movements?result=granted'))
    expect(outcome).not.toBeNull();
  expect(await items('/movements?result=denied&outcome=passed')).toEqual([]);
  expect(await items('/on-site')).not.toEqual([]);

  const offered = await sampleCredentials(
    backend.services.permissions,
    logisticsPark,
  );
  const holders = offered.map(({ holder }) => holder);
  expect(holders).toContain('Workshop badge 001');
  expect(holders).not.toContain('Workshop badge 002');

  await addVisitors(backend, logisticsPark);
  const [pass, another] = await items('/permissions?q=Lift');
  expect(another).toBeUndefined();
  await backend.admin.ok.put(`/permissions/${pass.id}`, {
    validFrom: '2020-01-01T08:00:00Z',
    validTo: '2020-01-01T16:00:00Z',
  });
  await addVisitors(backend, logisticsPark);
  expect(await items('/permissions?q=Lift&status=active')).toHaveLength(1);
}, 60_000);
