import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { barrierType } from '../../../../domain/barrier';
import {
  Chip,
  ChipRow,
  FilterChip,
  Row,
  SearchInput,
} from '../../../shared/components';
import { palette, space, TOUCH } from '../../../shared/constants/theme';
import { useGroups, useIsWide, useSiteName } from '../../../shared/hooks';
import { useSite } from '../../../store/site';
import { typeWord } from '../../commands';
import { MenuButton } from '../../menu';
import { OnSiteChip } from '../../rollCall';
import type { Filters } from '../utils/filters';

const LINK_COLORS = {
  live: palette.ok,
  connecting: palette.neutral,
  down: palette.warn,
};

function LinkChip(): ReactElement {
  const { t } = useTranslation('map');
  const link = useSite(site => site.link);
  const site = useSiteName();
  return <Chip dot={LINK_COLORS[link]} label={t(`link.${link}`, { site })} />;
}

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onSubmit: () => void;
  /** Chips that go before the filters. */
  children: ReactNode;
}

export function FilterBar({
  filters,
  onChange,
  onSubmit,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const groups = useGroups();
  const wide = useIsWide();
  return (
    <View style={[styles.bar, wide && styles.barWide]}>
      <Row style={wide && styles.searchWide}>
        <View style={styles.search}>
          <SearchInput
            floating
            label={t('find')}
            value={filters.query}
            onChangeText={query => onChange({ ...filters, query })}
            onSubmitEditing={onSubmit}
          />
        </View>
        {!wide && <MenuButton />}
      </Row>
      <View style={styles.chips}>
        <ChipRow>
          {children}
          {groups.length > 0 && (
            <FilterChip
              label={t('filter.group')}
              allLabel={t('filter.allGroups')}
              options={groups.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={filters.groupId}
              onChange={groupId => onChange({ ...filters, groupId })}
            />
          )}
          <FilterChip
            label={t('filter.type')}
            allLabel={t('filter.allTypes')}
            options={barrierType.options.map(value => ({
              value,
              label: typeWord(t, value),
            }))}
            value={filters.type}
            onChange={type => onChange({ ...filters, type })}
          />
          <OnSiteChip />
          <LinkChip />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: 460, gap: space.xs, pointerEvents: 'box-none' },
  barWide: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingRight: TOUCH + space.md,
  },
  search: { flex: 1 },
  searchWide: { width: 340, maxWidth: '100%' },
  chips: { maxWidth: '100%' },
});
