import { pick } from '@react-native-documents/picker';
import { files } from '@dr.pogodin/react-native-fs';
import { pickFile } from '../../src/shared/platform/pickFile';

const COPY = '/tmp/Inbox/staff list.csv';

function userPicks(size: number) {
  files.set(COPY, Buffer.from('name,rfid'));
  jest
    .mocked(pick)
    .mockResolvedValueOnce([
      { uri: encodeURI(`file://${COPY}`), name: 'staff list.csv', size },
    ] as never);
}

test("a picked file is read, and iOS's copy of it does not stay on the phone", async () => {
  userPicks(9);
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(async () => new Response(files.get(COPY)));
  const picked = await pickFile('spreadsheet', 100);
  expect(picked).toMatchObject({
    name: 'staff list.csv',
    content: { size: 9 },
  });
  expect(files.has(COPY)).toBe(false);
});

test('a file that is too large is not read, and cancelling is no error', async () => {
  userPicks(101);
  expect(await pickFile('spreadsheet', 100)).toBe('too_large');
  expect(files.has(COPY)).toBe(false);
  expect(await pickFile('spreadsheet', 100)).toBeNull();
});
