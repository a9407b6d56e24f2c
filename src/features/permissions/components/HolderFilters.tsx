import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { permissionStatus } from '../../../../domain/permission';
import {
  Chip,
  ChipRow,
  FilterChip,
  Row,
  SearchInput,
} from '../../../shared/components';
import { useCompanies } from '../api/permissions';
import type { HolderFilter } from '../hooks/useHolderFilter';
import { useProfileOptions } from '../hooks/useProfileOptions';

/** Beside the usual one, by name from A to Z. */
const SORTINGS = [
  { sort: 'name', order: 'desc' },
  { sort: 'company', order: 'asc' },
  { sort: 'company', order: 'desc' },
  { sort: 'validTo', order: 'asc' },
  { sort: 'validTo', order: 'desc' },
] as const;

export function HolderFilters({
  search,
  setSearch,
  filter,
  sorting,
  set,
}: HolderFilter): ReactElement {
  const { t } = useTranslation('permissions');
  // A filter must stay in view after the last holder of its company has gone.
  const companies = new Set(useCompanies().concat(filter.company ?? []));
  return (
    <Row wrap style={styles.row}>
      <View style={styles.search}>
        <SearchInput
          label={t('searchLabel')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <View style={styles.chips}>
        <ChipRow>
          <FilterChip
            label={t('company')}
            options={[...companies].map(name => ({ value: name, label: name }))}
            value={filter.company}
            onChange={company => set({ company })}
          />
          <FilterChip
            label={t('profiles:profile')}
            options={useProfileOptions()}
            value={filter.profileId}
            onChange={profileId => set({ profileId })}
          />
          <FilterChip
            label={t('statusLabel')}
            options={permissionStatus.options.map(value => ({
              value,
              label: t(`status.${value}`),
            }))}
            value={filter.status}
            onChange={status => set({ status })}
          />
          <Chip
            checkbox
            label={t('endingSoon')}
            selected={filter.endingSoon}
            onPress={() =>
              set({ endingSoon: filter.endingSoon ? undefined : true })
            }
          />
          <FilterChip
            label={t('sort.label')}
            allLabel={t('sort.name.asc')}
            options={SORTINGS.map(value => ({
              value,
              label: t(`sort.${value.sort}.${value.order}`),
            }))}
            value={SORTINGS.find(
              ({ sort, order }) =>
                sort === sorting.sort && order === sorting.order,
            )}
            onChange={next => set({ sort: next?.sort, order: next?.order })}
          />
        </ChipRow>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  chips: { maxWidth: '100%' },
});
