import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { Permission } from '../../../../domain/permission';
import { Button, Dialog, Notice, Text } from '../../../shared/components';
import { QrCode } from '../../../shared/components/QrCode';
import { shareView } from '../../../shared/platform/shareView';
import { usePermissionWords } from '../hooks/usePermissionWords';

interface Props {
  permission: Permission;
  value: string;
  onClose: () => void;
}

export function QrDialog({ permission, value, onClose }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const words = usePermissionWords();
  const code = useRef<View>(null);
  const [failed, setFailed] = useState(false);
  const title = t('qr.title', { name: permission.holderName });

  function share(): void {
    setFailed(false);
    shareView(code, 'access-code.png').catch(() => setFailed(true));
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button grow kind="outline" label={t('done')} onPress={onClose} />
          <Button
            grow
            kind="bright"
            icon="share-variant"
            label={t('qr.share')}
            onPress={share}
          />
        </>
      }
    >
      <QrCode ref={code} value={value} label={title} />
      <Text center>{words.validity(permission)}</Text>
      <Text variant="small" tone="soft" center>
        {t('qr.warning')}
      </Text>
      {failed && <Notice tone="danger">{t('qr.failed')}</Notice>}
    </Dialog>
  );
}
