import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiKey } from '../../../../domain/apiKey';
import {
  Badge,
  EmptyState,
  IconText,
  ListScreen,
  RecordTable,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useApiKeyList } from '../api/apiKeys';

function Validity({ apiKey }: { apiKey: ApiKey }): ReactElement {
  const { t } = useTranslation('integrations');
  const time = useSiteTime();
  const { active, expired, expiresAt } = apiKey;
  if (expired || !active)
    return (
      <IconText icon="key-remove" tone="warn">
        {t(expired ? 'keys.expired' : 'switchedOff')}
      </IconText>
    );
  return (
    <IconText icon="key-variant">
      {expiresAt
        ? t('keys.validUntil', { time: time.full(expiresAt) })
        : t('keys.noExpiry')}
    </IconText>
  );
}

export function ApiKeysScreen({
  navigation,
}: ScreenProps<'ApiKeys'>): ReactElement {
  const { t } = useTranslation('integrations');
  const time = useSiteTime();
  const keys = useApiKeyList();
  const edit = ({ id }: ApiKey): void =>
    navigation.navigate('ApiKeyForm', { id });
  const roleOf = ({ role }: ApiKey): string => t(`common:role.${role}`);
  const lastUseOf = ({ lastUsedAt }: ApiKey): string =>
    lastUsedAt ? time.moment(lastUsedAt) : t('keys.neverUsed');
  return (
    <ListScreen
      title={t('keys.title')}
      add={{
        label: t('keys.add'),
        onPress: () => navigation.navigate('ApiKeyForm'),
      }}
    >
      <RecordTable
        query={keys}
        onPress={edit}
        columns={[
          { key: 'name', title: t('name'), flex: 2, render: key => key.name },
          { key: 'role', title: t('settings:users.role'), render: roleOf },
          { key: 'lastUse', title: t('keys.lastUse'), render: lastUseOf },
          {
            key: 'validity',
            title: t('keys.validity'),
            flex: 2,
            render: key => <Validity apiKey={key} />,
          },
        ]}
        empty={
          <EmptyState
            icon="key-variant"
            title={t('keys.empty')}
            message={t('keys.emptyHint')}
          />
        }
        renderCard={key => {
          const works = key.active && !key.expired;
          return (
            <StatusCard tone={works ? 'ok' : 'faint'} onPress={() => edit(key)}>
              <TitleRow title={key.name}>
                <Badge tone={works ? 'glow' : 'faint'} label={roleOf(key)} />
              </TitleRow>
              <Text variant="small" tone="soft">
                {`${t('keys.lastUse')}: ${lastUseOf(key)}`}
              </Text>
              <Validity apiKey={key} />
            </StatusCard>
          );
        }}
      />
    </ListScreen>
  );
}
