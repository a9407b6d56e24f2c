import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { usePlanImage } from '../api/plans';
import type { DrawnPlan } from '../utils/planFrame';

export function PlanFailure({
  plan,
}: {
  plan: DrawnPlan;
}): ReactElement | null {
  const { t } = useTranslation('plans');
  const { isError, refetch } = usePlanImage(plan);
  if (!isError) return null;
  return (
    <Notice
      tone="warn"
      icon="image-off-outline"
      action={{ label: t('retry'), onPress: () => void refetch() }}
    >
      {t('pictureFailed')}
    </Notice>
  );
}
