import { BlockList, isIP } from 'node:net';

function ranges(...subnets: string[]): (address: string) => boolean {
  const family = (address: string): 'ipv4' | 'ipv6' =>
    isIP(address) === 4 ? 'ipv4' : 'ipv6';
  const list = new BlockList();
  for (const subnet of subnets) {
    const [network = '', prefix] = subnet.split('/');
    list.addSubnet(network, Number(prefix), family(network));
  }
  // It also matches an IPv4 address that is written as IPv6.
  return address => list.check(address, family(address));
}

const isForbidden = ranges(
  // Link-local, where clouds hand out their machines' credentials; also through NAT64, and on Amazon's IPv6 address.
  '169.254.0.0/16',
  'fe80::/10',
  '64:ff9b::a9fe:0/112',
  'fd00:ec2::254/128',
  // Unspecified, multicast and reserved.
  '0.0.0.0/8',
  '::/128',
  '224.0.0.0/3',
  'ff00::/8',
);

const isPrivate = ranges(
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  '127.0.0.0/8',
  '::1/128',
);

export function mayConnect(protocol: string, address: string): boolean {
  return !isForbidden(address) && (protocol === 'https:' || isPrivate(address));
}

/** Null if the URL names its host. */
export function addressIn({ hostname }: URL): string | null {
  const bare = hostname.replace(/^\[|\]$/g, '');
  return isIP(bare) ? bare : null;
}
