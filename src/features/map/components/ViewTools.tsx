import { useNavigation } from '@react-navigation/native';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '../../../shared/components';
import { space, WIDE_FROM } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';
import type { SiteCameraControl } from '../hooks/useSiteCamera';
import type { SiteView } from '../hooks/useSiteView';

const TALL_FROM = 600;

interface Props {
  view: SiteView;
  /** Null while no map is drawn. */
  camera: RefObject<SiteCameraControl | null> | null;
}

/** The round buttons at the right: a column over the map, and otherwise a row. */
export function ViewTools({ view, camera }: Props): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const readsHistory = useCan('readHistory');
  // Fingers pinch; a phone on its side has no room for more buttons.
  const { width, height } = useWindowDimensions();
  const zoomButtons = width >= WIDE_FROM && height >= TALL_FROM;
  const onMap = view.side === 'map';
  return (
    <View style={[styles.tools, camera ? styles.down : styles.across]}>
      {view.failure === null && (
        <RoundButton
          icon={onMap ? 'format-list-bulleted' : 'map-outline'}
          label={t(onMap ? 'showList' : 'showMap')}
          onPress={view.toggle}
        />
      )}
      {camera && (
        <RoundButton
          icon="fit-to-screen-outline"
          label={t('fit')}
          onPress={() => camera.current?.fit()}
        />
      )}
      {readsHistory && width < WIDE_FROM && (
        <RoundButton
          icon="history"
          label={t('history')}
          onPress={() => navigation.navigate('History')}
        />
      )}
      {camera && zoomButtons && (
        <View style={styles.zoom}>
          <RoundButton
            icon="plus"
            label={t('zoomIn')}
            onPress={() => camera.current?.zoomBy(1)}
          />
          <RoundButton
            icon="minus"
            label={t('zoomOut')}
            onPress={() => camera.current?.zoomBy(-1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 10, pointerEvents: 'box-none' },
  // A low window takes a second column, and not the red button's place.
  down: { flexShrink: 1, flexWrap: 'wrap-reverse', alignItems: 'flex-start' },
  across: { flexDirection: 'row-reverse' },
  zoom: { gap: 10, marginTop: space.md },
});
