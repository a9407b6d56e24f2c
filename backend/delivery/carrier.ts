import { SECOND } from '../../domain/time';

export interface Wording {
  subject: string;
  text: string;
}

/** Hands a message to the owner's mail server or SMS gateway, and throws if that does not take it. */
export type Carrier = (to: string, message: Wording) => Promise<void>;

/** Short enough for a hung attempt and its retry to fit in a critical alert's 30 s. */
export const CARRIER_TIMEOUT_MS = 10 * SECOND;

/** The mailbox does not exist, so another attempt would end the same way. */
export class Undeliverable extends Error {}

/** The server said no, either to this one message or to all until the owner mends something. */
export class Refused extends Error {}
