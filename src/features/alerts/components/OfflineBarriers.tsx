import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ALERT_WORDS } from '../../../../domain/words/alerts';
import { IconText, Text } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { useSite } from '../../../store/site';

const MOST_LISTED = 6;

/** An offline controller's barriers. Those that were not closed come first, since they may need a visit. */
export function OfflineBarriers({
  controllerId,
}: {
  controllerId: string;
}): ReactElement {
  const words = ALERT_WORDS[useLanguage()];
  const barriers = useSite(
    useShallow(site =>
      [...site.barriers.values()].filter(
        barrier => barrier.controllerId === controllerId,
      ),
    ),
  );
  const listed = [
    ...barriers.filter(({ position }) => position !== 'closed'),
    ...barriers.filter(({ position }) => position === 'closed'),
  ].slice(0, MOST_LISTED);
  return (
    <>
      {listed.map(({ id, name, position }) => (
        <IconText
          key={id}
          icon={position === 'closed' ? 'boom-gate' : 'alert'}
          tone={position === 'closed' ? undefined : 'warn'}
        >
          {`${name}: ${words.lastSeen[position]}`}
        </IconText>
      ))}
      {barriers.length > listed.length && (
        <Text variant="small" tone="soft">
          {words.more(barriers.length - listed.length)}
        </Text>
      )}
    </>
  );
}
