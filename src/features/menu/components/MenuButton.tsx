import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../shared/components';
import { MenuSheet } from './MenuSheet';

export function MenuButton(): ReactElement {
  const { t } = useTranslation('menu');
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="menu"
        label={t('menu')}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet onClose={() => setOpen(false)} />}
    </>
  );
}
