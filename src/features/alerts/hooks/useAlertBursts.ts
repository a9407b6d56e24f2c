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

  useLiveMessage('alert', ({ alert }) => {
    if (burst.alerts.push(alert) === 1)
      burst.timer = setTimeout(() => handle(burst.alerts.splice(0)), BURST_MS);
  });
  useEffect(
    () => () => {
      clearTimeout(burst.timer);
      burst.alerts = [];
    },
    [burst],
  );
}
