import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/movement';
import { IconRow } from '../../../shared/components';
import type { Routes } from '../../../shared/types/navigation';

interface Props {
  movement: Movement;
  /** Called before the other screen is opened. */
  onLeave: () => void;
}

export function HolderLink({
  movement: { permissionId, holderName, plate },
  onLeave,
}: Props): ReactElement | null {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const name = holderName ?? plate;
  if (!name) return null;

  function show(): void {
    const params: Routes['History'] = permissionId
      ? { permissionId }
      : { q: plate ?? undefined };
    onLeave();
    navigation.dispatch(StackActions.push('History', params));
  }

  return (
    <IconRow icon="history" title={t('step.allOf', { name })} onPress={show} />
  );
}
