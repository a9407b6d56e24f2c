import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countsOf, entryStatus } from '../../../../domain/rollCall';
import { ROLL_CALL_WORDS } from '../../../../domain/words/rollCalls';
import {
  Chip,
  ChipRow,
  FilterChip,
  SearchInput,
} from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import type { Listed } from '../hooks/useLiveRollCall';
import type { RollCallView } from '../hooks/useRollCallView';

interface Props {
  listed: readonly Listed[];
  view: RollCallView;
}

export function EntryFilters({ listed, view }: Props): ReactElement {
  const { t } = useTranslation('rollCall');
  const words = ROLL_CALL_WORDS[useLanguage()].status;
  const { filter, change } = view;
  const counts = countsOf(view.ofCompany.map(entry => entry.status));
  const companies = [...new Set(listed.map(({ entry }) => entry.company))];
  const statuses = entryStatus.options.filter(
    status =>
      counts[status] > 0 || ['missing', 'safe', filter.status].includes(status),
  );

  return (
    <>
      <SearchInput
        label={t('find')}
        value={filter.text}
        onChangeText={text => change({ text })}
      />
      {filter.text.trim() === '' && (
        <ChipRow>
          {statuses.map(status => (
            <Chip
              key={status}
              label={`${words[status]} ${counts[status]}`}
              selected={status === filter.status}
              onPress={() => change({ status })}
            />
          ))}
          {companies.length > 1 && (
            <FilterChip
              label={t('company')}
              options={companies.map(company => ({
                value: company ?? '',
                label: company ?? t('noCompany'),
              }))}
              value={filter.company}
              onChange={company => change({ company })}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}
