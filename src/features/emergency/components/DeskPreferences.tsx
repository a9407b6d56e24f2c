import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, Toggle } from '../../../shared/components';
import { useScreenStaysOn } from '../hooks/useLockAlarm';

export function DeskPreferences(): ReactElement {
  const { t } = useTranslation('emergency');
  const [staysOn, setStaysOn] = useScreenStaysOn();
  return (
    <IconRow
      icon="monitor-eye"
      title={t('staysOn')}
      detail={t('staysOnHint')}
      right={
        <Toggle label={t('staysOn')} value={staysOn} onRequest={setStaysOn} />
      }
    />
  );
}
