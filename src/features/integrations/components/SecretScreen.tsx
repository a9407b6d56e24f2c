import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, SecretCard, Text } from '../../../shared/components';
import { SecretKept } from '../../../shared/forms';

export type IntegrationKind = 'keys' | 'webhooks';

interface Props {
  kind: IntegrationKind;
  name: string;
  secret: string;
}

export function SecretScreen({ kind, name, secret }: Props): ReactElement {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  return (
    <Screen title={name} subtitle={t(`${kind}.added`)} width="narrow">
      <Notice tone="warn" icon="key-variant">
        {t('secret.once')}
      </Notice>
      <SecretCard label={t(`${kind}.secret`)}>{secret}</SecretCard>
      <Text variant="small" tone="soft">
        {t(`${kind}.howTo`)}
      </Text>
      <SecretKept word={key => t(`secret.${key}`)} onKept={navigation.goBack} />
    </Screen>
  );
}
