import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Controller } from '../../../../domain/controller';
import { Button, Confirmation } from '../../../shared/components';
import { useReplaceKey } from '../api/controllers';
import { KeyHandover } from './KeyHandover';

export function ReplaceKey({
  controller,
}: {
  controller: Controller;
}): ReactElement {
  const { t } = useTranslation('devices');
  const [asking, setAsking] = useState(false);
  const replacement = useReplaceKey(controller.id, () => setAsking(false));
  if (replacement.data)
    return (
      <KeyHandover hubKey={replacement.data.key} onKept={replacement.reset} />
    );
  return (
    <>
      <Button
        kind="outline"
        icon="key-change"
        label={t('key.replace')}
        onPress={() => setAsking(true)}
      />
      <Confirmation
        danger
        visible={asking}
        title={t('key.replaceQuestion', { name: controller.name })}
        message={t('key.replaceEffect')}
        confirmLabel={t('key.replace')}
        busy={replacement.isPending}
        error={replacement.error}
        onConfirm={() => replacement.mutate()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
