import { scriptedSite } from './scriptedSite';

/** Two barriers at 14:00 on Wednesday, 6 January 2027, in Berlin, and short ways to permit and present. */
export async function permitSite() {
  const site = await scriptedSite({
    north: { name: 'North gate' },
    south: { name: 'South gate' },
  });
  const draft = (method: string, value?: string, more: object = {}) => ({
    holderName: 'Delivery van 4',
    holderKind: 'vehicle',
    credentials: [{ method, value }],
    targets: [site.ids.north],
    validFrom: '2027-01-01T00:00:00+01:00',
    ...more,
  });
  return Object.assign(site, {
    draft,
    permit: (method: string, value?: string, more?: object) =>
      site.admin.ok.post('/permissions', draft(method, value, more)),
    present: (method: string, value?: string | null, more: object = {}) =>
      site.hub.read('north', { method, value, ...more }),
    async reasons(method: string, ...values: (string | null)[]) {
      const reasons: string[] = [];
      for (const value of values)
        reasons.push(
          (await site.hub.read('north', { method, value })).reasonCode,
        );
      return reasons;
    },
    detail: ({ id }: { id: string }, user = site.admin) =>
      user.ok.get(`/movements/${id}`),
  });
}
