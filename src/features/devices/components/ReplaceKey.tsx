import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Controller } from '../../../../domain/controller';
import {
  Button,
  Confirmation,
  Dialog,
  DockContext,
} from '../../../shared/components';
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
  const docked = useContext(DockContext) !== null;
  if (replacement.data) {
    const handover = (
      <KeyHandover hubKey={replacement.data.key} onKept={replacement.reset} />
    );
    // The key is shown once, and a panel would go with the next tap on its list.
    return docked ? (
      <Dialog visible title={controller.name} onClose={() => undefined}>
        {handover}
      </Dialog>
    ) : (
      handover
    );
  }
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
