import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiKey } from '../../../../domain/apiKey';
import {
  Badge,
  Button,
  EmptyState,
  IconRow,
  IconText,
  ListScreen,
  RecordTable,
  Screen,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useIsWide, useOpenRecord, useSiteTime } from '../../../shared/hooks';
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
  const open = useOpenRecord(keys.data && keys.items);
  const opened = keys.items.find(({ id }) => id === open.id);
  const show = useIsWide() ? ({ id }: ApiKey) => open.show(id) : edit;
  const detail = (key: ApiKey): ReactElement => (
    <Screen
      title={key.name}
      footer={
        <Button
          kind="bright"
          icon="pencil-outline"
          label={t('keys.edit')}
          onPress={() => edit(key)}
        />
      }
    >
      <IconRow
        icon="account-key-outline"
        title={roleOf(key)}
        detail={t([`keys.may.${key.role}`, `settings:users.may.${key.role}`])}
      />
      <IconRow
        icon="clock-outline"
        title={t('keys.lastUse')}
        detail={lastUseOf(key)}
      />
      <Validity apiKey={key} />
    </Screen>
  );
  return (
    <ListScreen
      title={t('keys.title')}
      add={{
        label: t('keys.add'),
        onPress: () => navigation.navigate('ApiKeyForm'),
      }}
      open={open}
      renderDetail={() => opened && detail(opened)}
    >
      <RecordTable
        query={keys}
        selectedId={open.id}
        onPress={show}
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
            <StatusCard tone={works ? 'ok' : 'faint'} onPress={() => show(key)}>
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
