import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DockingSheet, Screen, Table, Text } from '../../../shared/components';
import licences from '../../../shared/platform/licences.json';

interface Library {
  name: string;
  version: string;
  licence: string;
  text: string;
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [opened, setOpened] = useState<Library | null>(null);
  return (
    <Screen title={t('licences')} width="narrow" scroll={false}>
      <Text variant="small" tone="soft">
        {t('licencesIntro')}
      </Text>
      <Table<Library>
        label={t('licences')}
        items={licences}
        onPress={setOpened}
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
      {opened && (
        <DockingSheet
          modal
          visible
          title={opened.name}
          subtitle={`${opened.version} · ${opened.licence}`}
          onClose={() => setOpened(null)}
        >
          <Text selectable variant="small" tone="soft">
            {opened.text || opened.licence}
          </Text>
        </DockingSheet>
      )}
    </Screen>
  );
}
