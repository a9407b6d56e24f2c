import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { MINUTE } from '../../../../domain/time';
import { useNow, useSiteTime } from '../../../shared/hooks';
import { useIsLive } from '../../../store/site';
import { useSensorReadings } from '../api/useSensorReadings';
import type { Reading } from '../utils/conditions';
import { ReadingStrip } from './ReadingStrip';

/** An older value is shown with its time, so that it is not taken for the present. */
const CURRENT_FOR_MS = 15 * MINUTE;

export function Sensors({
  barrier,
}: {
  barrier: Barrier;
}): ReactElement | null {
  const { t } = useTranslation('barrier');
  const { moment } = useSiteTime();
  const now = useNow(MINUTE);
  const heard = useIsLive() && barrier.link === 'connected';
  const latest = useSensorReadings(barrier.id);

  const readings: Reading[] = [];
  for (const reading of [latest.noise_db, latest.air_quality_index]) {
    if (!reading) continue;
    const current = heard && now - Date.parse(reading.at) < CURRENT_FOR_MS;
    const name = t(`sensor.${reading.kind}.label`);
    readings.push({
      label: current ? name : `${name} · ${moment(reading.at)}`,
      value: t(`sensor.${reading.kind}.value`, {
        value: Math.round(reading.value),
      }),
      tone: current ? 'plain' : 'soft',
    });
  }
  const loop = latest.loop_occupied;
  const occupied = barrier.loopOccupied ?? (loop ? loop.value > 0 : null);
  if (occupied !== null) {
    const word = occupied ? 'occupied' : 'clear';
    readings.push({
      label: t('sensor.loop.label'),
      value: t(`sensor.loop.${heard ? word : 'unknown'}`),
      tone: heard && occupied ? 'warn' : 'plain',
    });
  }
  return readings.length > 0 ? <ReadingStrip readings={readings} /> : null;
}
