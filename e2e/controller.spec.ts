import { ScriptedHub } from '../__tests__/support/scriptedHub';
import { expect, expectAccessible, screenshot, signIn, test } from './support';

test("the service firm sees a barrier's wear, and why a camera opens for nobody", async ({
  page,
  site,
}) => {
  const { admin } = site;
  const { id, key } = await admin.ok.post('/controllers', { name: 'Quay hub' });
  for (const [channel, name] of [
    ['in', 'Quay entry'],
    ['out', 'Quay exit'],
  ]) {
    const place = { type: 'barrier', lat: 52.5, lng: 13.4 };
    await admin.ok.post('/barriers', {
      controllerId: id,
      channel,
      name,
      ...place,
    });
  }
  const hub = await ScriptedHub.connect(site, key, {
    channels: { in: [], out: [] },
  });
  hub.status('out', { wear: { cycles: 12 } });
  hub.status('in', {
    wear: {
      cycles: 48_211,
      opening: { lastMs: 4420, usualMs: 3100 },
      closing: { lastMs: 3500, usualMs: 3400 },
    },
    readerProblems: [
      { reader: 'entry-camera', cause: 'stale', detail: 'it is 3600 s old' },
    ],
  });

  await signIn(page, site, 'service', { path: `controllers/${id}` });
  const entry = page.getByRole('group', { name: 'Quay entry' });
  await expect(entry).toContainText(
    /Cycles48,211Last openingSlow: 4.4 s, usually 3.1 sLast closing3.5 s, usually 3.4 s/,
  );
  await expect(entry.getByRole('alert')).toContainText(
    'reader entry-camera are out of date (it is 3600 s old)',
  );
  await screenshot(page, 'controller-health');
  await expectAccessible(page);

  hub.status('in', { readerProblems: [] });
  await expect(entry.getByRole('alert')).toHaveCount(0);
});
