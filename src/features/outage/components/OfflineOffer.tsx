import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import {
  Button,
  ConfirmedButton,
  Row,
  StatusCard,
  Text,
  toast,
} from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { usePreference } from '../../../store/preferences';
import { useBarriers } from '../../../store/site';
import { useSwitchToPermissions } from '../api/outage';

/** Offers an admin to switch the barriers that admit nobody in an outage, as all from 0.1.0 do. This device remembers a refusal. */
export function OfflineOffer({
  style,
}: Pick<ViewProps, 'style'>): ReactElement | null {
  const { t } = useTranslation('outage');
  const switchAll = useSwitchToPermissions();
  const administers = useCan('administer');
  const [declined, decline] = usePreference<string[]>('outage.declined', []);
  const barriers = useBarriers().filter(
    each => each.whenOffline === 'exit_only' && !declined.includes(each.id),
  );
  const ids = barriers.map(({ id }) => id);
  const count = ids.length;
  if (!administers || count === 0) return null;
  return (
    <View style={style}>
      <StatusCard tone="glow">
        <Text variant="small">{t('offer.text', { count })}</Text>
        <Row wrap>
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
              await switchAll(ids);
              toast(t('offer.done', { count }));
            }}
          />
          <Button
            compact
            kind="quiet"
            label={t('offer.decline')}
            onPress={() => {
              decline([...declined, ...ids]);
              toast(t('offer.declined'));
            }}
          />
        </Row>
      </StatusCard>
    </View>
  );
}
