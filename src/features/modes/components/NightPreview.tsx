import type { ReactElement } from 'react';
import type { NightSetup } from '../../../../domain/night';
import { nightTimeline } from '../../../../domain/policy/nightTimeline';
import type { Place } from '../../../../domain/policy/sun';
import { MINUTE } from '../../../../domain/time';
import { StatusCard, Text } from '../../../shared/components';
import { useNow } from '../../../shared/hooks';
import { useWords } from '../hooks/useWords';
import { NightStrip } from './NightStrip';

/** What a rule that is still being edited would do. */
export function NightPreview({
  place,
  night,
}: {
  place: Place;
  night: NightSetup;
}): ReactElement | null {
  const { t, time } = useWords();
  const now = useNow(MINUTE);
  const rule = nightTimeline(night, place, time.zone);
  if (!rule) return null;
  const { value: on, until } = rule(now);
  const end = until === null || on ? until : rule(until).until;
  let text = t(on ? 'nightSetup.preview.always' : 'nightSetup.preview.never');
  if (until !== null && end !== null) {
    const times = { start: time.moment(until), end: time.moment(end) };
    text = t(on ? 'nightSetup.preview.now' : 'nightSetup.preview.next', times);
  }
  return (
    <StatusCard>
      <Text variant="small">{text}</Text>
      <NightStrip barrier={{ lat: place.lat, lng: place.lng, night }} />
    </StatusCard>
  );
}
