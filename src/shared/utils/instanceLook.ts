import type { IconName } from '../platform/Icon';
import type { Instance, InstanceKind } from '../types/instance';

export const INSTANCE_ICONS: Record<InstanceKind, IconName> = {
  cloud: 'cloud-outline',
  onprem: 'server-network',
};

export function shortAddress({ baseUrl }: Instance): string {
  return baseUrl.replace('https://', '');
}
