import type { Barrier } from '../../../../domain/barrier';
import type { OutputIcon, OutputSetup } from '../../../../domain/outputs';
import type { IconName } from '../../../shared/platform/Icon';

export type Output = Barrier['outputs'][number];

export const OUTPUT_ICONS: Record<OutputIcon, IconName> = {
  light: 'light-flood-down',
  siren: 'alarm-light-outline',
  heater: 'heat-wave',
  bell: 'bell-ring-outline',
  traffic_light: 'traffic-light-outline',
  switch: 'electric-switch',
};

export const MODE_ICONS = {
  night: 'weather-night',
  manualExit: 'hand-back-right-outline',
  convoy: 'truck-fast-outline',
} as const satisfies Record<string, IconName>;

export function labelOf(output: Pick<OutputSetup, 'name' | 'label'>): string {
  return output.label ?? output.name;
}

const ON_TIMES = [30, 300, 1800, 3600, 4 * 3600];

/** The on-times to offer, in seconds, the usual one first. Null is no limit. */
export function onTimesFor(outputs: readonly OutputSetup[]): (number | null)[] {
  const longest = Math.min(...outputs.map(o => o.maxOnSeconds ?? Infinity));
  const shorter = ON_TIMES.filter(seconds => seconds < longest);
  return [longest === Infinity ? null : longest, ...shorter];
}

export const CONVOY_TIMES = [null, 300, 900, 3600];
