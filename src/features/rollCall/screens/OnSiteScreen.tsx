import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnSiteCount } from '../../../../domain/onSite';
import {
  EmptyState,
  ListScreen,
  Loaded,
  Row,
  Text,
} from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useOnSiteCount } from '../api/onSite';
import { Gaps } from '../components/Gaps';
import { PeopleOnSite } from '../components/PeopleOnSite';
import { StartRollCall } from '../components/StartRollCall';

/** Where an admin sets it up or turns it on. */
const REMEDIES = { not_set_up: 'Controllers', off: 'SiteSettings' } as const;

export function OnSiteScreen({
  navigation,
}: ScreenProps<'OnSite'>): ReactElement {
  const { t } = useTranslation('rollCall');
  const query = useOnSiteCount();
  const administers = useCan('administer');

  function show(onSite: OnSiteCount): ReactElement {
    const { state } = onSite;
    if (state !== 'on') {
      const remedy = {
        label: t(`onSite.${state}.action`),
        onPress: () => navigation.navigate(REMEDIES[state]),
      };
      return (
        <EmptyState
          icon="account-multiple-outline"
          title={t(`onSite.${state}.title`)}
          message={t(`onSite.${state}.message`)}
          action={administers ? remedy : undefined}
        />
      );
    }
    return (
      <>
        <Row wrap spread>
          <Text role="status" variant="title" figures>
            {t('onSite.count', { count: onSite.count ?? 0 })}
          </Text>
          <StartRollCall compact kind="outline" />
        </Row>
        <Gaps gaps={onSite} />
        <PeopleOnSite />
      </>
    );
  }

  return (
    <ListScreen title={t('onSite.title')}>
      <Loaded query={query}>{show}</Loaded>
    </ListScreen>
  );
}
