import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, RAIL_WIDTH, space } from '../../../shared/constants/theme';
import { useActiveAlertCount } from '../../alerts';
import { EmergencyButton } from '../../emergency';
import { useRootStack } from '../hooks/useRootStack';
import { goTo, RAIL } from '../utils/entries';
import { MenuSheet } from './MenuSheet';
import { RailItem } from './RailItem';

/** From tablet width: the main screens and the emergency button, beside every screen. */
export function Rail(): ReactElement {
  const { t } = useTranslation('menu');
  const navigation = useNavigation();
  const stack = useRootStack();
  const alerts = useActiveAlertCount();
  const { bottom } = useSafeAreaInsets();
  const [menuOpen, setMenuOpen] = useState(false);
  const current = stack?.routes[stack.index]?.name;

  return (
    <View
      role="navigation"
      aria-label={t('rail')}
      style={[styles.rail, { paddingBottom: bottom }]}
    >
      <View style={styles.foot}>
        <EmergencyButton />
      </View>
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
                count={count}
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
    // The emergency button stands at the foot but comes first for the keyboard.
    flexDirection: 'column-reverse',
    width: RAIL_WIDTH,
    backgroundColor: palette.sheet,
    borderRightWidth: 1,
    borderRightColor: palette.line,
  },
  items: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: 12 },
  foot: { alignItems: 'center', paddingVertical: space.md },
});
