import { permitSite } from './permitSite';

/** A site in Germany with the profile "Staff", and short ways to import and to look at the holders. */
export async function importSite() {
  const site = await permitSite();
  const profile = await site.admin.ok.post('/profiles', {
    name: 'Staff',
    targets: [site.ids.north],
  });
  const send = (file: string | Buffer, query = '') =>
    site.admin.post(
      `/permissions/import?profileId=${profile.id}${query && `&${query}`}`,
      Buffer.from(file),
    );
  return Object.assign(site, {
    profile,
    send,
    import: async (file: string | Buffer, query?: string) =>
      (await send(file, query)).body,
    holders: async (): Promise<any[]> =>
      (await site.admin.ok.get('/permissions?limit=500')).items,
    count: async (): Promise<number> =>
      (await site.admin.ok.get('/permissions/count')).count,
  });
}
