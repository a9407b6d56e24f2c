import type { ReactElement } from 'react';
import type { Alert } from '../../../../domain/alert';
import { StartRollCall } from '../../rollCall';

/** A fire sets no lock, so its alert leads to the roll call. */
export function RollCallOffer({
  alert,
}: {
  alert: Alert;
}): ReactElement | null {
  const isFire = alert.code === 'fire_input' && alert.state !== 'cleared';
  return isFire ? <StartRollCall compact /> : null;
}
