import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { useIsWide } from '../../../shared/hooks';
import { usePanelFocus } from '../../../shared/hooks/panelFocus';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AlertBell } from '../../alerts';
import { BarrierDetail } from '../../barrier';
import { DeskPanel, DeskSheet, NeedsBadge, useDeskInView } from '../../desk';
import { EmergencyButton, useIsLockSheetOpen } from '../../emergency';
import { OfflineOffer } from '../../outage';
import { BarrierTable } from '../components/BarrierTable';
import { FilterBar } from '../components/FilterBar';
import { GroundChooser } from '../components/GroundChooser';
import { NothingToShow } from '../components/NothingToShow';
import { PlanFailure } from '../components/PlanFailure';
import { SiteCanvas } from '../components/SiteCanvas';
import { SiteSummary } from '../components/SiteSummary';
import { UnknownBarrier } from '../components/UnknownBarrier';
import { ViewTools } from '../components/ViewTools';
import { useFilters } from '../hooks/useFilters';
import { useGroundChoice } from '../hooks/useGroundChoice';
import { useListedBarriers } from '../hooks/useListedBarriers';
import { SHEET_SHARE, useMapLayout } from '../hooks/useMapLayout';
import { useMapsKey } from '../hooks/useMapsKey';
import type { SiteCameraControl } from '../hooks/useSiteCamera';
import { useSiteView } from '../hooks/useSiteView';
import { useSize } from '../hooks/useSize';
import { bestMatch, NO_FILTERS } from '../utils/filters';

/** The desk's sheet gives way before the emergency button does. */
const CONTROLS_HEIGHT = 216;

export function SiteMapScreen({
  navigation,
  route,
}: ScreenProps<'SiteMap'>): ReactElement {
  const { t } = useTranslation('map');
  const wide = useIsWide();
  const apiKey = useMapsKey();
  const camera = useRef<SiteCameraControl>(null);
  const [size, onLayout] = useSize();
  const listed = useListedBarriers();
  const { filters, setFilters, applied, shown } = useFilters(
    listed,
    route.params,
    navigation.setParams,
  );

  const askedId = route.params?.barrierId;
  const selectedId = listed.find(({ id }) => id === askedId)?.id;
  const select = useCallback(
    (barrierId?: string) => navigation.setParams({ barrierId }),
    [navigation],
  );
  const deselect = useCallback(() => select(), [select]);
  const ground = useGroundChoice(listed, shown, selectedId, deselect);
  const view = useSiteView(ground.frame !== undefined);
  const [deskSheetHeight, setDeskSheetHeight] = useState(0);
  const lockSheetOpen = useIsLockSheetOpen();
  const layout = useMapLayout({
    detailOpen: selectedId !== undefined,
    lockSheetOpen,
    height: size?.height ?? 0,
    onMap: view.side === 'map',
    deskSheetHeight,
  });
  useDeskInView(layout.desk !== 'badge' || (!selectedId && !lockSheetOpen));
  const sheet = useRef<View>(null);
  usePanelFocus(sheet, selectedId);
  const onMap = view.side === 'map';
  const empty = shown.length === 0;
  const showsCanvas = onMap && !empty;
  const showsTable = !onMap && !empty;
  const tools = (!showsCanvas || layout.showsMapTools) && (
    <ViewTools view={view} camera={showsCanvas ? camera : null} />
  );

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <View
        style={[
          styles.controls,
          { marginRight: layout.panelWidth },
          // Google's logo and terms keep the lowest edge.
          { paddingBottom: layout.bottom + (onMap ? space.xl : space.md) },
        ]}
      >
        <FilterBar
          filters={filters}
          onChange={setFilters}
          onSubmit={() => {
            if (filters.query.trim()) select(bestMatch(listed, filters)?.id);
          }}
        >
          {(onMap || view.failure) && <GroundChooser ground={ground} />}
        </FilterBar>
        {layout.roomy && <View style={styles.toolsBeside}>{tools}</View>}
        <View style={styles.body}>
          <View style={showsCanvas ? styles.overCanvas : styles.overTable}>
            {showsTable && <SiteSummary barriers={shown} />}
            {!layout.roomy && tools}
          </View>
          <View style={[styles.notices, showsCanvas && styles.clearOfTools]}>
            {askedId && (
              <UnknownBarrier
                key={askedId}
                barrierId={askedId}
                onGone={deselect}
              />
            )}
            {showsCanvas && ground.frame && (
              <PlanFailure plan={ground.frame.plan} />
            )}
            {view.failure && (
              <Notice
                tone="warn"
                icon="map-marker-off"
                action={{ label: t('retry'), onPress: view.retry }}
              >
                {t(`failure.${view.failure}`)}
              </Notice>
            )}
          </View>
          {layout.desk === 'badge' && (
            <View style={styles.badge}>
              <NeedsBadge floating />
            </View>
          )}
          {!selectedId && !lockSheetOpen && (
            <OfflineOffer style={styles.clearOfTools} />
          )}
          {empty && (
            <ScrollView
              contentContainerStyle={styles.nothing}
              keyboardShouldPersistTaps="handled"
            >
              <NothingToShow onClearFilters={() => setFilters(NO_FILTERS)} />
            </ScrollView>
          )}
          {showsTable && (
            <BarrierTable
              barriers={shown}
              width={layout.width}
              selectedId={selectedId}
              onSelect={select}
            />
          )}
        </View>
        {!wide && (
          <View style={[styles.corners, layout.covered && styles.hidden]}>
            <View>
              <AlertBell />
            </View>
            <EmergencyButton />
          </View>
        )}
      </View>
      {layout.desk === 'panel' && <DeskPanel />}
      {layout.desk === 'sheet' && size && (
        <DeskSheet
          screenHeight={size.height}
          reserved={CONTROLS_HEIGHT}
          onHeight={setDeskSheetHeight}
        />
      )}
      {showsCanvas && ground.ready && (
        <SiteCanvas
          key={ground.id}
          ref={camera}
          apiKey={apiKey}
          panelWidth={layout.panelWidth}
          frame={ground.frame}
          filtering={ground.filtering}
          places={ground.places}
          filters={applied}
          selectedId={selectedId}
          insets={layout.insets}
          cramped={selectedId !== undefined && !layout.roomy}
          onSelect={select}
          onPressGround={deselect}
          onFailure={view.fail}
        />
      )}
      {selectedId && (
        <View
          ref={sheet}
          style={[
            styles.sheet,
            { right: layout.deskWidth },
            layout.detailHidden && styles.hidden,
          ]}
        >
          <BarrierDetail
            barrierId={selectedId}
            heightShare={SHEET_SHARE}
            onClose={deselect}
          />
        </View>
      )}
    </View>
  );
}

const through = { pointerEvents: 'box-none' } as const;
const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.plan },
  controls: {
    ...through,
    flex: 1,
    minHeight: CONTROLS_HEIGHT,
    zIndex: 1,
    padding: space.md,
  },
  toolsBeside: {
    ...through,
    position: 'absolute',
    zIndex: 1,
    top: space.md + 3,
    right: space.md,
  },
  body: { ...through, flex: 1, gap: space.xs, marginTop: space.sm },
  overCanvas: { ...through, position: 'absolute', inset: 0 },
  overTable: {
    ...through,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  nothing: { flexGrow: 1 },
  notices: {
    gap: space.xs,
    borderRadius: radii.md,
    backgroundColor: palette.sheet,
  },
  clearOfTools: { marginRight: 52, maxWidth: 480 },
  badge: { alignSelf: 'flex-start' },
  corners: {
    ...through,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 12,
  },
  hidden: { display: 'none' },
  sheet: { ...through, position: 'absolute', inset: 0, zIndex: 2 },
});
