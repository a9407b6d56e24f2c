import { useState } from 'react';
import type { SensorReading } from '../../../../domain/barrier';
import type { Page } from '../../../../domain/fields';
import type { ReadingKind } from '../../../../domain/vocabulary';
import { useApiQuery } from '../../../shared/api';
import { useLiveMessage } from '../../../shared/hooks';

type Latest = Partial<Record<ReadingKind, SensorReading>>;

/** The newest reading of each kind, whether it was fetched or came over the live link. */
export function useSensorReadings(barrierId: string): Latest {
  const { data } = useApiQuery<Page<SensorReading>>(
    `/barriers/${barrierId}/readings`,
  );
  const [heard, setHeard] = useState<Latest>({});
  useLiveMessage('reading', ({ reading }) => {
    if (reading.barrierId !== barrierId) return;
    setHeard(known => ({ ...known, [reading.kind]: reading }));
  });

  const latest = { ...heard };
  for (const reading of data?.items ?? []) {
    const live = latest[reading.kind];
    if (!live || Date.parse(live.at) < Date.parse(reading.at)) {
      latest[reading.kind] = reading;
    }
  }
  return latest;
}
