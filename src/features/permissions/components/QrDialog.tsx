import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { Permission } from '../../../../domain/permission';
import { Button, Dialog, Notice, Text } from '../../../shared/components';
import { useSiteName } from '../../../shared/hooks';
import { shareView } from '../../../shared/platform/shareView';
import { useAccessWords } from '../hooks/useAccessWords';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { PassImage } from './PassImage';

const MOST_GATES = 8;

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
  const access = useAccessWords();
  const gates = access.gates(permission);
  const more = gates.length - MOST_GATES;
  const names = gates.slice(0, MOST_GATES).join(', ');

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
      <PassImage
        ref={code}
        value={value}
        label={title}
        site={useSiteName()}
        details={[
          words.validity(permission),
          ...access.limits(permission),
          t('visitors:gates', {
            names:
              more > 0
                ? `${names} ${t('visitors:moreGates', { more })}`
                : names,
          }),
        ]}
      />
      <Text variant="small" tone="soft" center>
        {t('qr.warning')}
      </Text>
      {failed && <Notice tone="danger">{t('qr.failed')}</Notice>}
    </Dialog>
  );
}
