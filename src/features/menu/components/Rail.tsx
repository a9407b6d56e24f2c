import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, RAIL_WIDTH, space } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';
import { useNeedCount } from '../../../store/desk';
import { useActiveAlertCount } from '../../alerts';
import { EmergencyButton } from '../../emergency';
import { useRootStack } from '../hooks/useRootStack';
import { goTo, RAIL } from '../utils/entries';
import { MenuSheet } from './MenuSheet';
import { RailItem } from './RailItem';

const FOOT_HEIGHT = 88;

/** Lies on the rail's foot. It is drawn apart from the rail, so that it can be the keyboard's first stop on every screen. */
export function RailEmergencyButton(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { bottom }]}>
      <EmergencyButton />
    </View>
  );
}

/** From tablet width: the main screens, beside every screen. */
export function Rail(): ReactElement {
  const { t } = useTranslation('menu');
  const navigation = useNavigation();
  const stack = useRootStack();
  const alerts = useActiveAlertCount();
  const needs = useNeedCount();
  const { bottom } = useSafeAreaInsets();
  const foot = useCan('command') ? FOOT_HEIGHT : 0;
  const [menuOpen, setMenuOpen] = useState(false);
  const current = stack?.routes[stack.index]?.name;

  return (
    <View
      role="navigation"
      aria-label={t('rail')}
      style={[styles.rail, { paddingBottom: bottom + foot }]}
    >
      <ScrollView contentContainerStyle={styles.items}>
        {RAIL.filter(({ route }) => stack?.routeNames.includes(route)).map(
          ({ route, icon }) => {
            const count = route === 'Alerts' ? alerts : 0;
            return (
              <RailItem
                key={route}
                role="link"
                icon={icon}
                label={t(`${route}.title`)}
                spoken={count > 0 ? t('alerts:bell', { count }) : undefined}
                count={route === 'SiteMap' ? needs : count}
                current={route === current}
                onPress={() => navigation.dispatch(goTo(route))}
              />
            );
          },
        )}
        <RailItem
          role="button"
          icon="menu"
          label={t('menu')}
          onPress={() => setMenuOpen(true)}
        />
      </ScrollView>

      {menuOpen && <MenuSheet onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: RAIL_WIDTH,
    backgroundColor: palette.sheet,
    borderRightWidth: 1,
    borderRightColor: palette.line,
  },
  items: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: 12 },
  foot: {
    position: 'absolute',
    left: 0,
    zIndex: 1,
    width: RAIL_WIDTH,
    height: FOOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
