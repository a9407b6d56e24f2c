import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconRow, IconText, Text } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { useMissedChanges } from '../api/outage';

/** What a hub that is behind does not know. Names go only to roles that read permissions. */
export function MissedChanges({
  controllerId,
}: {
  controllerId: string;
}): ReactElement {
  return useCan('readPermissions') ? (
    <Named controllerId={controllerId} />
  ) : (
    <Unnamed />
  );
}

function Unnamed(): ReactElement {
  const { t } = useTranslation('outage');
  return (
    <IconText icon="alert" tone="warn">
      {t('missed.some')}
    </IconText>
  );
}

function Named({ controllerId }: { controllerId: string }): ReactElement {
  const { t } = useTranslation('outage');
  const navigation = useNavigation();
  const [unfolded, setUnfolded] = useState(false);
  const missed = useMissedChanges(controllerId).data;
  if (!missed?.total) return <Unnamed />;
  const { total, items } = missed;
  const areAllRevoked =
    items.length === total && items.every(({ what }) => what === 'revoked');
  return (
    <>
      <IconText icon="alert" tone="warn">
        {t(areAllRevoked ? 'missed.revoked' : 'missed.changes', {
          count: total,
        })}
      </IconText>
      <Button
        compact
        kind="quiet"
        label={t(unfolded ? 'missed.hide' : 'missed.which')}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded &&
        items.map(({ id, what, name }) => (
          <IconRow
            key={id}
            icon={what === 'changed' ? 'pencil-outline' : 'cancel'}
            tone={what === 'changed' ? 'soft' : 'warn'}
            title={name ?? t('missed.nameless')}
            detail={t(`missed.what.${what}`)}
            onPress={
              what === 'removed'
                ? undefined
                : () =>
                    navigation.navigate(
                      'Permissions',
                      what === 'blocked' ? { tab: 'blocks' } : { openId: id },
                    )
            }
          />
        ))}
      {unfolded && total > items.length && (
        <Text variant="small" tone="soft">
          {t('missed.more', { count: total - items.length })}
        </Text>
      )}
    </>
  );
}
