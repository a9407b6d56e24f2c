import { hostname } from 'node:os';
import type { Channel } from '../../domain/recipient';
import type { Config } from '../config';
import type { Carrier } from './carrier';
import { mailCarrier } from './mail';
import { smsCarrier } from './sms';

/** A channel that is not configured has none. */
export type Carriers = Record<Channel, Carrier | undefined>;

export async function carriersFor({
  smtpUrl,
  mailFrom,
  smsUrl,
}: Config): Promise<Carriers> {
  return {
    email: smtpUrl
      ? await mailCarrier(smtpUrl, mailFrom ?? `barrier-access@${hostname()}`)
      : undefined,
    sms: smsUrl ? smsCarrier(smsUrl) : undefined,
  };
}
