import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, type Option } from '../../../shared/components';
import { useBarrierOptions, useGroups } from '../../../shared/hooks';
import { useMovementChoices } from '../api/history';

interface Props {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A filter for something since deleted must still show, so that it can be taken off. */
function withDeleted(
  options: Option[],
  value: string | undefined,
  label: string,
): Option[] {
  return value && !options.some(option => option.value === value)
    ? [{ value, label }, ...options]
    : options;
}

/** The site's barriers, and after them the deleted ones that still have movements. */
export function useHistoryBarriers(): Option[] {
  const { t } = useTranslation('history');
  const deleted = useMovementChoices().data?.deletedBarriers ?? [];
  return [
    ...useBarrierOptions(),
    ...deleted.map(({ id, name }) => ({
      value: id,
      label: t('deletedNamed', { name }),
    })),
  ];
}

export function BarrierChip(props: Props): ReactElement {
  const { t } = useTranslation('history');
  const barriers = useHistoryBarriers();
  const options = withDeleted(barriers, props.value, t('deletedBarrier'));
  return (
    <FilterChip label={t('column.barrier')} options={options} {...props} />
  );
}

export function GroupChip(props: Props): ReactElement | null {
  const { t } = useTranslation('history');
  const groups = useGroups().map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const options = withDeleted(groups, props.value, t('deletedGroup'));
  if (options.length === 0) return null;
  return <FilterChip label={t('group')} options={options} {...props} />;
}

export function CompanyChip(props: Props): ReactElement | null {
  const { t } = useTranslation('history');
  const companies = useMovementChoices().data?.companies ?? [];
  const options = withDeleted(
    companies.map(value => ({ value, label: value })),
    props.value,
    props.value ?? '',
  );
  if (options.length === 0) return null;
  return <FilterChip label={t('company')} options={options} {...props} />;
}
