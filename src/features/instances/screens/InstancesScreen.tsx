import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  Column,
  EmptyState,
  Screen,
} from '../../../shared/components';
import { LanguageButton } from '../../../shared/components/LanguageChoice';
import type { Instance } from '../../../shared/types/instance';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useInstances } from '../../../store/instances';
import { DeleteInstanceQuestion } from '../components/DeleteInstanceQuestion';
import { InstanceCard } from '../components/InstanceCard';

export function InstancesScreen({
  navigation,
}: ScreenProps<'Instances'>): ReactElement {
  const { t } = useTranslation('instances');
  const instances = useInstances(state => state.instances);
  const [deleting, setDeleting] = useState<Instance | null>(null);
  const add = {
    label: t('addInstance'),
    onPress: () => navigation.navigate('InstanceForm'),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={t('appName')}
      width="narrow"
      actions={
        <>
          <LanguageButton />
          {instances.length > 0 && <AddButton {...add} />}
        </>
      }
    >
      {instances.length === 0 ? (
        <EmptyState
          icon="boom-gate-up"
          title={t('empty')}
          message={t('emptyMessage')}
          action={add}
        />
      ) : (
        <Column gap={12}>
          {instances.map(instance => (
            <InstanceCard
              key={instance.id}
              instance={instance}
              onOpen={() =>
                navigation.navigate('SignIn', { instanceId: instance.id })
              }
              onEdit={() =>
                navigation.navigate('InstanceForm', { id: instance.id })
              }
              onDelete={() => setDeleting(instance)}
            />
          ))}
        </Column>
      )}
      {deleting && (
        <DeleteInstanceQuestion
          instance={deleting}
          onDeleted={() => setDeleting(null)}
          onCancel={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
