import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../shared/components';
import { useBarrierOptions } from '../../../shared/hooks';

interface Props {
  value: string | undefined;
  onChange: (barrierId: string | undefined) => void;
}

/** A deleted barrier's history stays, and so must the sign that the list is filtered by it. */
export function BarrierChip({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const options = useBarrierOptions();
  const gone =
    value && !options.some(option => option.value === value)
      ? [{ value, label: t('deletedBarrier') }]
      : [];
  return (
    <FilterChip
      label={t('column.barrier')}
      options={[...gone, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
