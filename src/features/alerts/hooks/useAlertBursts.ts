import { useEffect, useRef } from 'react';
import type { Alert } from '../../../../domain/alert';
import { useLiveMessage } from '../../../shared/hooks';

const BURST_MS = 300;

/** Hands over live alerts in bursts: a controller that drops raises one for each of its barriers. */
export function useAlertBursts(handle: (alerts: Alert[]) => void): void {
  const burst = useRef<{
    alerts: Alert[];
    timer?: ReturnType<typeof setTimeout>;
  }>({ alerts: [] }).current;

  function flush(): void {
    clearTimeout(burst.timer);
    if (burst.alerts.length > 0) handle(burst.alerts.splice(0));
  }

  useLiveMessage('alert', ({ alert }) => {
    if (burst.alerts.push(alert) === 1)
      burst.timer = setTimeout(flush, BURST_MS);
  });
  // In the background Android runs no timers, but the link's messages still arrive.
  useLiveMessage('ping', flush);
  useEffect(
    () => () => {
      clearTimeout(burst.timer);
      burst.alerts = [];
    },
    [burst],
  );
}
