import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmedButton,
  Row,
  StatusCard,
  Text,
  toast,
} from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useBarriers } from '../../../store/site';
import { useSwitchToPermissions } from '../api/outage';

/** Offers an admin to switch the barriers that admit nobody in an outage, as all from 0.1.0 do. */
export function OfflineOffer(): ReactElement | null {
  const { t } = useTranslation('outage');
  const switchAll = useSwitchToPermissions();
  const administers = useCan('administer');
  const barriers = useBarriers().filter(
    each => each.whenOffline === 'exit_only',
  );
  const count = barriers.length;
  if (!administers || count === 0) return null;
  return (
    <StatusCard tone="glow">
      <Row spread wrap>
        <Text variant="small">{t('offer.text', { count })}</Text>
        <ConfirmedButton
          compact
          icon="lan-disconnect"
          label={t('offer.label')}
          question={t('offer.question', { count })}
          message={t('offer.effect')}
          detail={
            <Text variant="small" tone="soft">
              {barriers.map(({ name }) => name).join(', ')}
            </Text>
          }
          confirmLabel={t('offer.confirm')}
          write={async () => {
            await switchAll(barriers.map(({ id }) => id));
            toast(t('offer.done', { count }));
          }}
        />
      </Row>
    </StatusCard>
  );
}
