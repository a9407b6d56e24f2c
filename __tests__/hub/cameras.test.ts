import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { example, SECRET, siteFrom, soon } from './support/site';

const PICTURE = new Blob([new Uint8Array(3_000_000)], { type: 'image/jpeg' });
const ago = (ms: number) => new Date(Date.now() - ms).toISOString();

function form(parts: Record<string, string | [Blob, string]>) {
  const data = new FormData();
  for (const [name, part] of Object.entries(parts)) {
    if (typeof part === 'string') data.append(name, part);
    else data.append(name, ...part);
  }
  return data;
}

describe('Hikvision', () => {
  const alert = ({
    plate = 'BXY123',
    id = 'vehicle-1',
    time = ago(0),
    again = false,
    type = 'ANPR',
  } = {}) =>
    `<?xml version="1.0" encoding="UTF-8"?>
     <EventNotificationAlert version="2.0" xmlns="http://www.hikvision.com/ver20/XMLSchema">
       <dateTime>${time}</dateTime><eventType>${type}</eventType><UUID>${id}</UUID>
       <channelName>Yard & Dock</channelName>
       <isDataRetransmission>${again}</isDataRetransmission>
       <ANPR><licensePlate>${plate}</licensePlate><confidenceLevel>96</confidenceLevel><direction>forward</direction>
         <vehicleType>van</vehicleType><vehicleInfo><vehicleType>1</vehicleType></vehicleInfo></ANPR>
     </EventNotificationAlert>`;

  test('"unknown" and "noPlate" are no read, and one vehicle sent eight times is one movement', async () => {
    const site = await siteFrom(example('hikvision.yaml'));
    await site.permit({ plate: 'B-XY-123' }, { vehicleClass: 'van' });
    await site.post('/hikvision', alert({ plate: 'unknown', id: 'a' }));
    await site.post('/hikvision', alert({ plate: 'noPlate', id: 'b' }));
    await site.post('/hikvision', alert({ plate: '--', id: 'c' }));
    const cutShort = alert({ plate: 'KX9' }).replace(/<direction>[^]*/, '');
    expect(await site.post('/hikvision', cutShort)).toBe(400);
    await site.post('/hikvision', alert({ plate: 'HH1', type: 'heartBeat' }));
    const xml: [Blob, string] = [
      new Blob([alert()], { type: 'text/xml' }),
      'anpr.xml',
    ];
    expect(
      await site.post(
        '/hikvision',
        form({ picture: [PICTURE, 'detectionPicture.jpg'], 'anpr.xml': xml }),
      ),
    ).toBe(200);
    await soon(async () => (await site.barrier('main-gate')).state).toBe(
      'open',
    );
    for (let again = 0; again < 7; again++)
      await site.post('/hikvision', alert());
    await site.post('/hikvision', alert({ plate: 'HHKL105', id: 'next' }));
    await soon(site.rows).toEqual([
      'anpr valid_permission',
      'anpr unknown_credential',
    ]);
  });

  test('a read sent again after a restart of the camera adds no row and opens nothing', async () => {
    const site = await siteFrom(example('hikvision.yaml'));
    await site.permit({ plate: 'B-XY-123' });
    await site.post('/hikvision', alert({ time: ago(9 * 3_600_000) }));
    await site.post('/hikvision', alert({ again: true }));
    await site.post('/hikvision', alert({ plate: 'HHKL105', id: 'next' }));
    await soon(site.rows).toEqual(['anpr unknown_credential']);
    expect((await site.barrier('main-gate')).state).toBe('closed');
    expect(site.logs.join()).toMatch(/entry-camera: it is 3240\d s old/);
  });
});

test('Axis: only a vehicle that comes in is read, a corrected plate follows a denial but not a grant, and "lost" is no read', async () => {
  const site = await siteFrom(example('axis.yaml'));
  await site.permit({ plate: 'TÖL-SL-123' });
  const send = (
    carState: string,
    plateUTF8: string,
    carID = '17',
    carMoveDirection = 'in',
  ) => {
    const event = {
      carState,
      plateUTF8,
      carID,
      carMoveDirection,
      plateConfidence: '0.73',
      capture_timestamp: String(Date.now()),
    };
    return site.post(
      '/axis',
      form({
        event: [new Blob([JSON.stringify(event)]), 'event.json'],
        image: [PICTURE, 'car.jpg'],
      }),
    );
  };
  await send('new', 'TÖLSL123', '15', 'unknown');
  await send('update', 'TÖLSL123', '15', 'out');
  await send('update', 'TOLSL12');
  await send('update', 'TÖLSL123');
  await send('update', 'TÖLSL128');
  await send('lost', 'MAB1', '16');
  expect(await site.post('/axis', '{"macAddress":"00408C000000"}')).toBe(200);
  await site.post(
    '/axis',
    JSON.stringify({
      carState: 'update',
      carMoveDirection: 'in',
      plateUTF8: 'KX9',
      carID: '18',
      plateConfidence: '0.9',
      capture_timestamp: String(Date.now()),
    }),
  );
  await soon(site.rows).toEqual([
    'anpr unknown_credential',
    'anpr valid_permission',
    'anpr unknown_credential',
  ]);
});

test('Plate Recognizer: both forms of its post, both shapes of its plate, and a bus with no plate', async () => {
  const file = example('plate-recognizer.yaml');
  file.readers['entry-camera'].classReads = ['bus'];
  const site = await siteFrom(file);
  await site.permit({ plate: 'B-XY-123' });
  await site.permit({}, { anyOfClass: true, vehicleClass: 'bus' });
  const json = (...results: object[]) =>
    JSON.stringify({
      hook: { event: 'recognition' },
      data: {
        camera_id: 'camera-1',
        timestamp: ago(500).replace('T', ' ').replace('Z', '123+00:00'),
        results,
      },
    });
  const sedan = { type: 'Sedan', score: 0.8 };
  await site.post(
    '/plates',
    form({
      json: json(
        { plate: 'hh1', score: 0.4, vehicle: sedan },
        { plate: 'bxy123', score: 0.9, vehicle: sedan },
      ),
      upload: [PICTURE, 'a.jpg'],
    }),
  );
  await site.post(
    '/plates',
    new URLSearchParams({
      json: json({
        plate: {
          score: 0.5,
          props: { plate: [{ value: 'kx9', score: 0.95 }] },
        },
        vehicle: sedan,
      }),
    }),
  );
  await site.post(
    '/plates',
    new URLSearchParams({
      json: json({ plate: null, vehicle: { type: 'Bus' } }),
    }),
  );
  await soon(site.rows).toEqual([
    'anpr valid_permission',
    'anpr unknown_credential',
    'vehicle_ai valid_permission',
  ]);
});

/** What a camera's clock in this zone shows. */
const wallClock = (timeZone: string) =>
  `${new Date().toLocaleString('sv-SE', { timeZone })}.900`;

describe('Dahua', () => {
  const md5 = (...parts: string[]) =>
    createHash('md5').update(parts.join(':')).digest('hex');

  /** It asks first with an empty digest, and sends the whole body again with its answer to the challenge. */
  async function push(url: string, name: string, json: object, key = SECRET) {
    const path = `/NotificationInfo/${name}`;
    const send = (authorization: string) =>
      fetch(url + path, {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify(json),
      });
    const challenge = await send('Digest username="cam", realm="", nonce=""');
    const [, realm, nonce] = /^Digest realm="(.*?)".* nonce="(.*?)"$/.exec(
      challenge.headers.get('www-authenticate')!,
    )!;
    const response = md5(
      md5('cam', realm!, key),
      `${nonce}:00000001:0a4f:auth`,
      md5('POST', path),
    );
    const signed = `Digest username="cam", realm="${realm}", nc=00000001, cnonce="0a4f", qop="auth", nonce="${nonce}", uri="${path}", response="${response}"`;
    return { answer: await send(signed), again: () => send(signed) };
  }

  const tollgate = (PlateNumber: string, more = {}) => ({
    Picture: {
      NormalPic: { Content: 'A'.repeat(6_000_000), PicName: 'a.jpg' },
      Plate: { IsExist: true, PlateNumber, Confidence: 0 },
      Vehicle: { VehicleType: 'SaloonCar' },
      SnapInfo: {
        AccurateTime: wallClock('Asia/Tokyo'),
        DeviceID: 'cam-1',
        Direction: 'Obverse',
        ...more,
      },
    },
  });

  test('it signs in by digest, and each push with its pictures gets the receipt that stops it resending', async () => {
    const file = example('dahua.yaml');
    file.readers['entry-camera'].timezone = 'Asia/Tokyo';
    const site = await siteFrom(file);
    await site.permit({ plate: 'ΙΚΧ-4821' });
    const receipt = async (name: string, json: object) =>
      (await push(site.hookUrl, name, json)).answer.json();
    expect([
      await receipt('DeviceInfo', { DeviceID: 'cam-1' }),
      await receipt('KeepAlive', { Active: true, DeviceID: 'cam-1' }),
      await receipt('TollgateInfo', tollgate('Unlicensed')),
      await receipt('TollgateInfo', tollgate('KX9', { Direction: 'Reverse' })),
      await receipt('TollgateInfo', tollgate('IKX4821')),
    ]).toEqual(Array(5).fill({ Result: true, DeviceID: 'cam-1' }));
    await soon(site.rows).toEqual(['anpr valid_permission']);
    expect(site.logs.join()).not.toContain('Skipped');
  });

  test('a camera that cannot even register is reported', async () => {
    const site = await siteFrom(example('dahua.yaml'));
    for (let times = 0; times < 3; times++)
      await push(site.hookUrl, 'DeviceInfo', {}, 'not-the-secret');
    await soon(() => site.barrier('main-gate')).toMatchObject({
      readerProblems: [{ reader: 'entry-camera', cause: 'unauthorised' }],
    });
  });

  test('a wrong password is refused, and a digest serves only once', async () => {
    const { hookUrl } = await siteFrom(example('dahua.yaml'));
    const wrong = await push(hookUrl, 'TollgateInfo', {}, 'not-the-secret');
    const right = await push(hookUrl, 'TollgateInfo', {});
    expect(
      [wrong.answer, right.answer, await right.again()].map(one => one.status),
    ).toEqual([401, 200, 401]);
  });
});

test('Milesight: both sets of field names, with or without a confidence', async () => {
  const file = example('milesight.yaml');
  file.readers['entry-camera'].timezone = 'Europe/Berlin';
  const site = await siteFrom(file);
  await site.permit({ plate: 'B-XY-123' });
  const post = (fields: object) =>
    site.post(
      '/milesight',
      JSON.stringify({
        time: wallClock('Europe/Berlin'),
        direction: 'Approach',
        vehicle_type: '-',
        ...fields,
      }),
    );
  await site.post('/milesight', '{"device_name":"Entry"}');
  await post({ license_plate: 'No Plates', plate_confidence: '-' });
  await post({ license_plate: 'HH1', plate_confidence: '0.41' });
  await post({ plate: 'HH2', confidence: '-', direction: 'Away' });
  await post({ plate: 'BXY123', confidence: '-' });
  await post({ license_plate: 'KX9', plate_confidence: '0.93' });
  await soon(site.rows).toEqual([
    'anpr valid_permission',
    'anpr unknown_credential',
  ]);
  expect(site.logs.join()).not.toContain('Skipped');
});
