import type { Alert } from '../../../../domain/alert';

/** The app shows one alert for an offline controller, so it takes the controller's name and not a barrier's. */
export function namedForController(alert: Alert): Alert {
  const name = alert.facts.controller;
  return name ? { ...alert, name, barrierId: null, facts: {} } : alert;
}
