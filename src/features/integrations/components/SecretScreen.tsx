import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Confirmation,
  Notice,
  Screen,
  SecretCard,
  Text,
} from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/forms';

interface Props {
  kind: 'keys' | 'webhooks';
  name: string;
  secret: string;
}

export function SecretScreen({ kind, name, secret }: Props): ReactElement {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const guard = useLeaveGuard(true);
  return (
    <Screen title={name} subtitle={t(`${kind}.added`)} width="narrow">
      <Notice tone="warn" icon="key-variant">
        {t('secret.once')}
      </Notice>
      <SecretCard label={t(`${kind}.secret`)}>{secret}</SecretCard>
      <Text variant="small" tone="soft">
        {t(`${kind}.howTo`)}
      </Text>
      <Button
        label={t('secret.kept')}
        onPress={() => {
          guard.allow();
          navigation.goBack();
        }}
      />
      <Confirmation
        danger
        visible={guard.asking}
        title={t('secret.leaveQuestion')}
        message={t('secret.leaveEffect')}
        confirmLabel={t('secret.leave')}
        onConfirm={guard.leave}
        onCancel={guard.stay}
      />
    </Screen>
  );
}
