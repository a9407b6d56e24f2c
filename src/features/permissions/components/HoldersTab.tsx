import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Permission } from '../../../../domain/permission';
import {
  EmptyState,
  Icon,
  RecordTable,
  Row,
  Text,
  Touchable,
} from '../../../shared/components';
import { palette, radii, TOUCH } from '../../../shared/constants/theme';
import { useCan, type OpenRecord } from '../../../shared/hooks';
import { usePermissionCount, usePermissions } from '../api/permissions';
import { useAccessWords } from '../hooks/useAccessWords';
import type { HolderFilter } from '../hooks/useHolderFilter';
import { usePermissionWords } from '../hooks/usePermissionWords';
import { useSelection } from '../hooks/useSelection';
import { BulkBar } from './BulkBar';
import { HolderFilters } from './HolderFilters';
import { PermissionCard, StatusBadge } from './PermissionCard';

interface Props {
  holders: HolderFilter;
  open: OpenRecord;
}

export function HoldersTab({ holders, open }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const words = usePermissionWords();
  const access = useAccessWords();
  const manages = useCan('managePermissions');
  const { filter, sorting } = holders;
  const query = usePermissions({ ...filter, ...sorting });
  const total = usePermissionCount(filter);
  const selection = useSelection(filter, query.items);
  const filtered = Object.values(filter).some(Boolean);

  function checkbox({ id, holderName: name }: Permission): ReactElement {
    const checked = selection.ids.includes(id);
    return (
      <Touchable
        wash
        role="checkbox"
        aria-checked={checked}
        aria-label={t('bulk.choose', { name })}
        onPress={() => selection.toggle(id)}
        style={styles.checkbox}
      >
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={22}
          color={checked ? palette.glow : palette.textSoft}
        />
      </Touchable>
    );
  }

  const sortedBy = (
    sort: typeof sorting.sort,
  ): { order?: 'asc' | 'desc'; onPress: () => void } => {
    const order = sorting.sort === sort ? sorting.order : undefined;
    return {
      order,
      onPress: () =>
        holders.set({ sort, order: order === 'asc' ? 'desc' : 'asc' }),
    };
  };

  return (
    <>
      <HolderFilters {...holders} />
      {selection.ids.length > 0 && (
        <BulkBar selection={selection} filter={filter} total={total} />
      )}
      <RecordTable
        query={query}
        selectedId={open.id}
        onPress={({ id }) => open.show(id)}
        lead={manages ? checkbox : undefined}
        columns={[
          {
            key: 'name',
            title: t('holder'),
            flex: 3,
            sort: sortedBy('name'),
            render: ({ holderName }) => holderName,
          },
          {
            key: 'company',
            title: t('company'),
            flex: 2,
            sort: sortedBy('company'),
            render: ({ company, host }) =>
              company ?? (host ? t('visitors:visitor') : ''),
          },
          {
            key: 'credentials',
            title: t('credentials'),
            flex: 3,
            from: 700,
            render: words.credentials,
          },
          {
            key: 'access',
            title: t('access'),
            flex: 3,
            from: 900,
            render: permission => (
              <Text variant="small" tone="soft" numberOfLines={2}>
                {access.summary(permission)}
              </Text>
            ),
          },
          {
            key: 'until',
            title: t('until'),
            flex: 2,
            sort: sortedBy('validTo'),
            render: words.end,
          },
          {
            key: 'status',
            title: t('statusLabel'),
            width: 112,
            render: permission => <StatusBadge permission={permission} />,
          },
        ]}
        renderCard={permission => (
          <Row gap={0}>
            {manages && checkbox(permission)}
            <View style={styles.card}>
              <PermissionCard
                permission={permission}
                onPress={() => open.show(permission.id)}
              />
            </View>
          </Row>
        )}
        empty={
          filtered ? (
            <EmptyState
              icon="magnify"
              title={t('noMatch')}
              message={t('noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="card-account-details-outline"
              title={t('empty')}
              message={t(manages ? 'emptyMessage' : 'emptyForOthers')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  card: { flex: 1 },
});
