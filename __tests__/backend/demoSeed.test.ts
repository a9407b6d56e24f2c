import { expect, test } from 'vitest';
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
}, 60_000);
