import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  glowShadow,
  palette,
  radii,
  space,
} from '../../../shared/constants/theme';
import { useNeedCount } from '../../../store/desk';
import { LiveMovementsPanel } from '../../history';
import { MuteButton } from './Chime';
import { DeskHeading } from './DeskHeading';
import { NeedList } from './NeedList';

export const DESK_WIDTH = 384;

/** Beside the map on a wide screen: what needs a person, and below it the live movements. */
export const DeskPanel = memo(function Panel(): ReactElement {
  const { t } = useTranslation('desk');
  const count = useNeedCount();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { bottom: bottom + space.md }]}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View role="region" aria-label={t('title')}>
          <DeskHeading
            label={count > 0 ? t('counted', { total: count }) : t('title')}
            calling={count > 0}
          >
            <MuteButton />
          </DeskHeading>
          <View style={styles.cards}>
            <NeedList />
          </View>
        </View>
        <LiveMovementsPanel />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    zIndex: 1,
    top: space.md,
    right: space.md,
    width: DESK_WIDTH,
    paddingTop: space.xs,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: palette.glow,
    backgroundColor: palette.sheet,
    ...glowShadow,
  },
  cards: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
