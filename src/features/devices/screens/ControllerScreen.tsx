import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Controller } from '../../../../domain/controller';
import { hasCode } from '../../../shared/api';
import {
  Column,
  DeleteButton,
  IconButton,
  IconText,
  Loaded,
  Row,
  Screen,
  SectionLabel,
  StatusCard,
  Text,
} from '../../../shared/components';
import { useCan, useSiteTime } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CopyFacts } from '../../outage';
import { useController, useDeleteController } from '../api/controllers';
import { ControllerBarriers } from '../components/ControllerBarriers';
import { ReplaceKey } from '../components/ReplaceKey';
import { presenceOf } from '../utils/controllerWords';

const IDENTITY = ['model', 'serial', 'firmware'] as const;

function Status({ controller }: { controller: Controller }): ReactElement {
  const { t } = useTranslation('devices');
  const { moment } = useSiteTime();
  const tone = controller.online ? 'ok' : 'warn';
  return (
    <StatusCard tone={tone}>
      <IconText
        icon={controller.online ? 'lan-connect' : 'lan-disconnect'}
        tone={tone}
      >
        {presenceOf(t, controller, moment)}
      </IconText>
      {IDENTITY.map(field => (
        <Row key={field} spread wrap gap="xs">
          <Text tone="soft">{t(`controller.${field}`)}</Text>
          <Text selectable>
            {controller[field] ?? t('controller.unreported')}
          </Text>
        </Row>
      ))}
    </StatusCard>
  );
}

export function ControllerScreen({
  route,
}: ScreenProps<'Controller'>): ReactElement {
  return <ControllerDetail id={route.params.id} />;
}

export function ControllerDetail({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation('devices');
  const administers = useCan('administer');
  const query = useController(id);
  const remove = useDeleteController();
  return (
    <Screen
      title={query.data?.name ?? t('controller.title')}
      subtitle={query.data && t('controller.title')}
      width="narrow"
      actions={
        administers &&
        !hasCode(query.error, 'not_found') && (
          <IconButton
            icon="pencil-outline"
            label={t('controller.rename')}
            onPress={() => navigation.navigate('ControllerForm', { id })}
          />
        )
      }
    >
      <Loaded query={query}>
        {controller => (
          <>
            <Status controller={controller} />
            <CopyFacts controller={controller} />
            <ControllerBarriers controller={controller} />
            {administers && (
              <Column>
                <SectionLabel>{t('controller.upkeep')}</SectionLabel>
                <ReplaceKey key={id} controller={controller} />
                <DeleteButton
                  label={t('controller.delete')}
                  question={t('deleteQuestion', { name: controller.name })}
                  message={t('controller.deleteEffect')}
                  write={() => remove(id)}
                />
              </Column>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
