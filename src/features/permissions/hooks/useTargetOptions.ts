import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../shared/components';
import { useBarrierOptions, useGroups } from '../../../shared/hooks';

export function useTargetOptions(): Option[] {
  const { t } = useTranslation('permissions');
  const groups = useGroups();
  const barriers = useBarrierOptions();
  return useMemo(
    () => [
      ...groups.map(({ id, name }) => ({
        value: id,
        label: t('groupTarget', { name }),
      })),
      ...barriers,
    ],
    [groups, barriers, t],
  );
}
