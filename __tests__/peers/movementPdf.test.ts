import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { siteWithAwkwardNames } from '../support/awkwardNames';

test('a PDF shows every letter, its filter, the retention and its head on every page', async () => {
  const site = await siteWithAwkwardNames();
  await Promise.all(
    Array.from({ length: 60 }, (_, n) => site.present('anpr', `M-AB-${n}`)),
  );
  const { bytes } = await site.admin.get(
    `/movements/export?format=pdf&from=2027-01-06&barrierId=${site.ids.north}`,
  );
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: bytes,
  }).toString();

  for (const words of [
    'Łukasz Żółć',
    '=1+1 · GÖ-AB-123',
    'Filter: from 2027-01-06 · Tor Süd; Hof',
    'Movements: 62',
    'kept since 2026-10-08',
  ]) {
    expect(text).toContain(words);
  }
  expect(text.match(/M-AB-\d+ +Denied +unknown credential/g)).toHaveLength(60);
  const pages = text.trim().split('\f');
  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(page).toContain('Holder or plate');
});

test('a letter that the font lacks is named by its code, and the PDF says so', async () => {
  const site = await siteWithAwkwardNames();
  const pdfText = async () =>
    execFileSync('pdftotext', ['-', '-'], {
      input: (await site.admin.get('/movements/export?format=pdf&lang=de'))
        .bytes,
    }).toString();
  expect(await pdfText()).not.toContain('U+');

  await site.permit('rfid', 'CC01', { holderName: '李 Logistik 🚚' });
  await site.present('rfid', 'CC01');
  const text = await pdfText();
  expect(text).toContain('[U+674E] Logistik [U+1F69A]');
  expect(text).toContain('Unicode-Nummer');
});
