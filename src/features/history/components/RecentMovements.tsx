import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionLabel } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import { LatestMovements } from './LatestMovements';

const SHOWN = 10;

export function RecentMovements({
  barrierId,
}: {
  barrierId: string;
}): ReactElement | null {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  if (!useCan('readHistory')) return null;
  return (
    <Column>
      <SectionLabel
        action={{
          label: t('allHistory'),
          onPress: () => navigation.navigate('History', { barrierId }),
        }}
      >
        {t('recent', { shown: SHOWN })}
      </SectionLabel>
      <LatestMovements key={barrierId} barrierId={barrierId} limit={SHOWN} />
    </Column>
  );
}
