import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DockingSheet } from '../../../shared/components';
import { closeDeskSheet, useDesk } from '../../../store/desk';
import { useBreakIns } from '../api/breakIns';
import { useChime } from '../hooks/useChime';
import { useNeeds } from '../hooks/useNeeds';
import { useSteadySlots } from '../hooks/useSteadySlots';
import { MuteButton } from './Chime';
import { NeedList } from './NeedList';

/** Follows what needs a person, whichever screen is in front, and shows it there on request. */
export function DeskHost(): ReactElement {
  const { t } = useTranslation('desk');
  const { needs, loaded, outdated } = useNeeds();
  const slots = useSteadySlots(needs);
  const open = useDesk(desk => desk.sheetOpen);
  useChime(needs, loaded);
  const breakIns = useBreakIns().data;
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
    useDesk.setState({
      slots,
      outdated,
      count: needs.length,
      deniedAt: new Set(deniedAt),
    });
    if (slots.length === 0) closeDeskSheet();
  }, [needs, slots, outdated]);
  useEffect(() => {
    const forcedAt = new Set(breakIns?.items.map(each => each.barrierId));
    useDesk.setState({ forcedAt });
  }, [breakIns]);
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
