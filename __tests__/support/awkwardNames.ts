import { permitSite } from './permitSite';

/** Two movements whose names trouble spreadsheets and fonts. */
export async function siteWithAwkwardNames() {
  const site = await permitSite();
  await site.admin.ok.put(`/barriers/${site.ids.north}`, {
    name: 'Tor Süd; Hof',
  });
  await site.permit('plate', 'GÖ-AB-123', { holderName: '=1+1' });
  await site.permit('phone', '+48501234567', { holderName: 'Łukasz Żółć' });
  await site.present('anpr', 'GOAB123');
  await site.present('phone', '+48501234567');
  return site;
}
