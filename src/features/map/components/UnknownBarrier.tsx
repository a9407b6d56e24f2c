import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useSiteName } from '../../../shared/hooks';
import { leaveInstance } from '../../../store/session';
import { useSite } from '../../../store/site';

interface Props {
  barrierId: string;
  /** The barrier was here, and has been deleted. */
  onGone: () => void;
}

/** Says why a link's barrier does not open. */
export function UnknownBarrier({
  barrierId,
  onGone,
}: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const site = useSiteName();
  const loaded = useSite(state => state.loaded);
  const known = useSite(state => state.barriers.has(barrierId));
  const wasKnown = useRef(false);
  useEffect(() => {
    if (known) wasKnown.current = true;
    else if (loaded && wasKnown.current) onGone();
  }, [known, loaded, onGone]);
  if (!loaded || known || wasKnown.current) return null;
  return (
    <Notice
      tone="warn"
      icon="map-marker-question-outline"
      action={{ label: t('switchSite'), onPress: leaveInstance }}
    >
      {t('unknownBarrier', { site })}
    </Notice>
  );
}
