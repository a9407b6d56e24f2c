import type { CredentialMethod } from '../../../../domain/access/credentials';
import type { PermissionStatus } from '../../../../domain/permission';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';

export const STATUS_TONES: Record<PermissionStatus, Tone> = {
  active: 'ok',
  upcoming: 'glow',
  expired: 'faint',
  revoked: 'danger',
};

export const METHOD_ICONS: Record<CredentialMethod, IconName> = {
  rfid: 'contactless-payment',
  qr: 'qrcode',
  phone: 'phone-outline',
  plate: 'card-text-outline',
  pin: 'dialpad',
  remote: 'remote',
  keyswitch: 'key-outline',
};
