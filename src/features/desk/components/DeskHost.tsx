import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DockingSheet } from '../../../shared/components';
import { closeDeskSheet, useDesk } from '../../../store/desk';
import { useChime } from '../hooks/useChime';
import { useNeeds } from '../hooks/useNeeds';
import { useSteadySlots } from '../hooks/useSteadySlots';
import { MuteButton } from './Chime';
import { NeedList } from './NeedList';

/** Follows what needs a person, whichever screen is in front, and shows it there on request. */
export function DeskHost(): ReactElement {
  const { t } = useTranslation('desk');
  const { needs, outdated } = useNeeds();
  const slots = useSteadySlots(needs);
  const open = useDesk(desk => desk.sheetOpen);
  useChime(needs);
  const navigation = useNavigation();
  // A card may lead to another screen, which the sheet must not cover.
  useEffect(
    () => navigation.addListener('state', closeDeskSheet),
    [navigation],
  );

  useEffect(() => {
    const deniedAt = needs.flatMap(need =>
      need.kind === 'denial' ? need.denial.movement.barrierId : [],
    );
    const forcedAt = needs.flatMap(need =>
      need.kind === 'alert' && need.alert.code === 'forced_open'
        ? (need.alert.barrierId ?? [])
        : [],
    );
    useDesk.setState({
      slots,
      outdated,
      count: needs.length,
      deniedAt: new Set(deniedAt),
      forcedAt: new Set(forcedAt),
    });
    if (slots.length === 0) closeDeskSheet();
  }, [needs, slots, outdated]);
  useEffect(() => () => useDesk.setState(useDesk.getInitialState(), true), []);

  return (
    <DockingSheet
      modal
      visible={open}
      title={t('title')}
      badge={<MuteButton />}
      onClose={closeDeskSheet}
    >
      <NeedList />
    </DockingSheet>
  );
}
