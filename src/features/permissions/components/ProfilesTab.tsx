import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconText,
  RecordTable,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import type { OpenRecord } from '../../../shared/hooks';
import { useProfileList, useProfiles } from '../api/profiles';
import { useAccessWords } from '../hooks/useAccessWords';

export function ProfilesTab({ open }: { open: OpenRecord }): ReactElement {
  const { t } = useTranslation('profiles');
  const access = useAccessWords();
  return (
    <RecordTable
      query={{ ...useProfileList(), items: useProfiles() }}
      selectedId={open.id}
      onPress={({ id }) => open.show(id)}
      columns={[
        { key: 'name', title: t('name'), flex: 2, render: ({ name }) => name },
        {
          key: 'where',
          title: t('permissions:where'),
          flex: 3,
          render: ({ targets }) => (
            <Text variant="small" tone="soft" numberOfLines={2}>
              {access.targets(targets)}
            </Text>
          ),
        },
        {
          key: 'when',
          title: t('permissions:when'),
          flex: 2,
          render: ({ weeklyWindows }) => access.windows(weeklyWindows),
        },
        {
          key: 'holidays',
          title: t('holidays'),
          render: ({ onHolidays }) => t(onHolidays ? 'admits' : 'denies'),
        },
      ]}
      renderCard={({ id, name, targets, weeklyWindows, onHolidays }) => (
        <StatusCard onPress={() => open.show(id)}>
          <TitleRow title={name} />
          <IconText icon="boom-gate-outline">
            {access.targets(targets)}
          </IconText>
          <IconText icon="clock-outline">
            {access.windows(weeklyWindows)}
          </IconText>
          {!onHolidays && (
            <IconText icon="calendar-remove-outline">
              {t('notOnHolidays')}
            </IconText>
          )}
        </StatusCard>
      )}
      empty={
        <EmptyState
          icon="account-group-outline"
          title={t('empty')}
          message={t('emptyHint')}
        />
      }
    />
  );
}
