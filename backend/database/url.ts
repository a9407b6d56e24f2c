const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]', '::1'];

/** PostgreSQL on another machine is reached over verified TLS, unless the URL says `sslmode=disable`. */
export function withVerifiedTls(databaseUrl: string): string {
  const [address = '', query] = databaseUrl.split(/\?(.*)/s);
  const parameters = new URLSearchParams(query);
  // A URL with a user and no host, as for a socket, is valid for PostgreSQL and not for `URL`.
  const named = address.includes('@/') ? '' : new URL(address).hostname;
  const host =
    parameters.get('host') || decodeURIComponent(named) || process.env.PGHOST;
  const isLocal = !host || host.startsWith('/') || THIS_MACHINE.includes(host);
  if (isLocal || parameters.get('sslmode') === 'disable') return databaseUrl;
  parameters.set('sslmode', 'verify-full');
  return `${address}?${parameters}`;
}
