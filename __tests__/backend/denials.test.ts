import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { wiredSite } from '../support/wiredSite';

async function deskSite(...options: Parameters<typeof wiredSite>) {
  const site = await wiredSite(...options);
  const waiting = async () => (await site.operator.ok.get('/denials')).items;
  const plates = async () =>
    (await waiting()).map((each: any) => each.movement.plate);
  return { ...site, waiting, plates };
}

test('repeated reads are one card, which names a near match only to those who read permissions', async () => {
  const site = await deskSite();
  await site.permit('plate', 'PL-WX-4427');
  await site.present('anpr', 'PL-WX-4472');
  const [first] = await site.waiting();
  await site.wait(20_000);
  await site.present('anpr', 'pl wx 4472');
  await site.present('vehicle_ai', '', { vehicleClass: 'truck' });

  const [card, ...others] = await site.waiting();
  expect(others).toEqual([]);
  expect(card).toMatchObject({
    id: first.id,
    since: first.since,
    reads: 2,
    nearMatch: { plate: 'PL-WX-4427' },
  });
  expect(card.movement.id).not.toBe(first.id);
  expect((await site.backend.viewer.ok.get('/denials')).items).toMatchObject([
    { id: first.id, nearMatch: null },
  ]);
});

test('of two desks that let one lorry in, only one opens, whichever of its reads they saw', async () => {
  const site = await deskSite();
  await site.present('anpr', 'PL-WX-4472');
  await site.present('anpr', 'PL-WX-4472');
  const [{ id, movement }] = await site.waiting();
  const open = (movementId: string) => ({
    action: 'open',
    barrierId: site.barrierId,
    movementId,
  });

  const answers = await Promise.all([
    site.operator.post('/commands', open(id)),
    site.admin.post('/commands', open(movement.id)),
  ]);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
  await site.soon(site.waiting).toEqual([]);
  for (const late of [id, movement.id]) {
    expect((await site.admin.post('/commands', open(late))).body.code).toBe(
      'already_let_in',
    );
  }
  expect(
    (await site.admin.post(`/denials/${id}/turn-away`, {})).body.code,
  ).toBe('already_let_in');
  expect(
    (await site.movements()).filter((each: any) => each.result === 'granted'),
  ).toHaveLength(1);
});

test('a lorry for which the gate did not open after all waits again, and can be let in again', async () => {
  const site = await deskSite();
  await site.present('anpr', 'PL-WX-4472');
  const [{ id }] = await site.waiting();
  site.gate.jam('open');
  await site.command({ action: 'open', movementId: id });
  expect(await site.waiting()).toEqual([]);
  await site.wait(MINUTE);
  await site.soon(site.waiting).toMatchObject([{ id }]);
  site.gate.jam('open', false);
  const again = await site.operator.post('/commands', {
    action: 'open',
    barrierId: site.barrierId,
    movementId: id,
  });
  expect(again.status).toBeLessThan(300);
});

test('turning away moves nothing, keeps the name and the note, and outlasts a restart', async () => {
  const site = await deskSite();
  await site.present('anpr', 'HB-CT-88');
  await site.present('anpr', 'PL-WX-4472');
  const [{ id }] = await site.waiting();
  const turn = () =>
    site.operator.post(`/denials/${id}/turn-away`, { note: 'No papers' });
  expect((await turn()).status).toBe(204);
  expect((await turn()).body.code).toBe('not_waiting');

  expect(await site.admin.ok.get(`/movements/${id}`)).toMatchObject({
    result: 'denied',
    userName: 'Desk 2',
    note: 'No papers',
  });
  expect(site.gate.position).toBe('closed');
  await site.backend.restart();
  expect(await site.plates()).toEqual(['PL-WX-4472']);
});

test('a card goes when its holder gets in or is blocked, and no other card does', async () => {
  const site = await deskSite({ type: 'door' });
  for (const plate of ['HB-CT-88', 'K-LM-512', 'PL-WX-4472'])
    await site.present('anpr', plate);
  await site.permit('plate', 'HB-CT-88');
  await site.present('anpr', 'HB-CT-88');
  expect(await site.plates()).toEqual(['K-LM-512', 'PL-WX-4472']);

  const [{ id }] = await site.waiting();
  await site.operator.ok.post('/blocks', { movementId: id, reason: 'Theft' });
  await site.soon(site.plates).toEqual(['PL-WX-4472']);
});

test('a blocked plate that comes back stays listed when something else is blocked', async () => {
  const site = await deskSite();
  const block = (value: string) =>
    site.admin.ok.post('/blocks', { method: 'plate', value, reason: 'Theft' });
  await block('K-LM-512');
  await site.wait(1000);
  await site.present('anpr', 'K-LM-512');
  await site.present('anpr', 'HB-CT-88');
  await block('HB-CT-88');
  await site.soon(site.plates).toEqual(['K-LM-512']);
});

test('a card goes when the vehicle backs off the loop, but not when another leaves through the gate', async () => {
  const site = await deskSite();
  await site.present('anpr', 'PL-WX-4472');
  site.gate.setExit(true);
  await site.wait(3000);
  site.gate.driveThrough();
  await site.wait(40_000);
  expect(await site.plates()).toEqual(['PL-WX-4472']);

  site.gate.setLoop(true);
  await site.wait(1000);
  site.gate.setLoop(false);
  await site.wait(1000);
  await site.soon(site.plates).toEqual([]);
});

test('a card goes five minutes after its last read', async () => {
  const site = await deskSite();
  await site.present('anpr', 'PL-WX-4472');
  await site.wait(MINUTE);
  await site.present('anpr', 'PL-WX-4472');
  await site.wait(5 * MINUTE - 2000);
  expect(await site.waiting()).toHaveLength(1);
  await site.wait(4000);
  expect(await site.waiting()).toEqual([]);
});

test('an admin can stop a barrier from calling the desk', async () => {
  const site = await deskSite();
  await site.present('anpr', 'HB-CT-88');
  await site.admin.ok.put(`/barriers/${site.barrierId}`, {
    denialsCallDesk: false,
  });
  await site.present('anpr', 'PL-WX-4472');
  expect(await site.waiting()).toEqual([]);
  expect(await site.movements()).toHaveLength(2);
});
