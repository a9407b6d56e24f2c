import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type MovementFilter,
  movementOutcome,
} from '../../../../domain/movement';
import { capitalised } from '../../../../domain/text';
import {
  movementMethod,
  movementResult,
  reasonCode,
} from '../../../../domain/vocabulary';
import {
  Chip,
  ChipRow,
  FilterChip,
  type Option,
} from '../../../shared/components';
import { useMovementWords } from '../hooks/useMovementWords';
import { BarrierChip, CompanyChip, GroupChip } from './PlaceChips';
import { RangeChip } from './RangeChip';
import { TimeOfDayChip } from './TimeOfDayChip';

interface Props {
  filter: MovementFilter;
  onChange: (change: MovementFilter) => void;
  /** Of the permission filtered by, once a row has told it. */
  holderName?: string | null;
}

function optionsOf<Value extends string>(
  values: readonly Value[],
  words: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({
    value,
    label: capitalised(words[value]),
  }));
}

export function MovementFilters({
  filter,
  onChange,
  holderName,
}: Props): ReactElement {
  const { t } = useTranslation('history');
  const words = useMovementWords();
  const holder = holderName ?? t('oneHolder');
  return (
    <ChipRow>
      {filter.permissionId ? (
        <Chip
          selected
          icon="account"
          trailingIcon="close"
          label={holder}
          accessibilityLabel={t('removeFilter', { name: holder })}
          onPress={() => onChange({ permissionId: undefined })}
        />
      ) : null}
      <RangeChip value={filter} onChange={onChange} />
      <TimeOfDayChip value={filter} onChange={onChange} />
      <BarrierChip
        value={filter.barrierId}
        onChange={barrierId => onChange({ barrierId })}
      />
      <GroupChip
        value={filter.groupId}
        onChange={groupId => onChange({ groupId })}
      />
      <FilterChip
        label={t('column.result')}
        options={optionsOf(movementResult.options, words.result)}
        value={filter.result}
        onChange={result => onChange({ result })}
      />
      <FilterChip
        label={t('column.method')}
        options={optionsOf(movementMethod.options, words.method)}
        value={filter.method}
        onChange={method => onChange({ method })}
      />
      <FilterChip
        label={t('column.reason')}
        options={optionsOf(reasonCode.options, words.reason)}
        value={filter.reasonCode}
        onChange={code => onChange({ reasonCode: code })}
      />
      <FilterChip
        label={t('outcomeFilter')}
        options={optionsOf(movementOutcome.options, words.outcome)}
        value={filter.outcome}
        onChange={outcome => onChange({ outcome })}
      />
      <CompanyChip
        value={filter.company}
        onChange={company => onChange({ company })}
      />
    </ChipRow>
  );
}
