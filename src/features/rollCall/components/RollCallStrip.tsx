import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { rollCallTitle } from '../../../../domain/words/rollCalls';
import { Strip } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { useRunningRollCall } from '../api/rollCalls';

/** The roll call whose screen is in view. The strip stands outside the navigator. */
export const useRollCallInView = create<{ id: string | null }>(() => ({
  id: null,
}));

/** Leads every operator to the roll call that is running. */
export function RollCallStrip(): ReactElement | null {
  const { t } = useTranslation('rollCall');
  const navigation = useNavigation();
  const language = useLanguage();
  const running = useRunningRollCall();
  const inView = useRollCallInView(({ id }) => id);
  if (!running || running.id === inView) return null;
  return (
    <Strip
      tone="warn"
      icon="account-check-outline"
      text={t('running', { title: rollCallTitle(running.drill, language) })}
      aside={t('joinShort')}
      onPress={() =>
        navigation.navigate('RollCall', { id: running.id }, { pop: true })
      }
    />
  );
}
