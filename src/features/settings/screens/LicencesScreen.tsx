import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Table, Text } from '../../../shared/components';
import licences from '../../../shared/platform/licences.json';

interface Library {
  name: string;
  version: string;
  licence: string;
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('licences')} width="narrow" scroll={false}>
      <Text variant="small" tone="soft">
        {t('licencesIntro')}
      </Text>
      <Table<Library>
        label={t('licences')}
        items={licences}
        keyOf={({ name, version }) => `${name}@${version}`}
        columns={[
          {
            key: 'name',
            title: t('library'),
            flex: 2,
            render: library => library.name,
          },
          {
            key: 'version',
            title: t('version'),
            wideOnly: true,
            render: library => library.version,
          },
          {
            key: 'licence',
            title: t('licence'),
            render: library => library.licence,
          },
        ]}
      />
    </Screen>
  );
}
