import { textAt } from '../fieldPath';
import type { Receiver } from './hook';
import { documentOf, type Message } from './message';

/** A camera whose registration or heartbeat goes unanswered holds back its plates. */
export const DAHUA_HEARTBEAT_PATHS = [
  'NotificationInfo/DeviceInfo',
  'NotificationInfo/KeepAlive',
];

function deviceIdIn(message: Message): string | undefined {
  try {
    const document = documentOf(message);
    return (
      textAt(document, 'Picture.SnapInfo.DeviceID') ??
      textAt(document, 'DeviceID')
    );
  } catch {
    return undefined;
  }
}

/** How a Dahua camera's push (ITSAPI) differs from a plain HTTP post. */
export const DAHUA: Pick<Receiver, 'digestOnly' | 'receipt'> = {
  digestOnly: true,
  receipt: message => ({ Result: true, DeviceID: deviceIdIn(message) }),
};
