import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsModalOpen } from '../../store/layers';
import { useCoverEdge } from '../../store/sheetCover';
import {
  glowShadow,
  palette,
  PANEL_WIDTH,
  radii,
  RAIL_WIDTH,
  space,
} from '../constants/theme';
import { useDismissKey } from '../hooks/dismissKey';
import { useIsCovered, useIsWide } from '../hooks/layout';
import { KeyboardSpace } from './KeyboardSpace';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { IconButton } from './RoundButton';
import { Text } from './Text';
import { useSheetDrag } from './useSheetDrag';

const FULL_SHARE = 0.94;
/** A window as low as a phone on its side, or as one that is zoomed in. */
const LOW_BELOW = 520;
/** A longer one is set smaller, so that its end still shows. */
const LONG_TITLE = 36;

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** With a scrim, over the whole screen. Otherwise it lies over its parent, which stays usable. */
  modal?: boolean;
  /** Where it docks on a wide window. */
  side?: 'left' | 'right';
  footer?: ReactNode;
  /** On a phone: the most that it takes of the height until it is dragged up. */
  heightShare?: number;
  children?: ReactNode;
}

/** A bottom sheet on a phone, and a side panel on anything wider. */
export function DockingSheet(props: Props): ReactElement | null {
  if (!props.visible) return null;
  return props.modal ? (
    <Overlay label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  ) : (
    <View style={styles.over}>
      <KeyboardSpace>
        <Panel {...props} />
      </KeyboardSpace>
    </View>
  );
}

function Panel({
  onClose,
  title,
  subtitle,
  badge,
  modal = false,
  side = 'right',
  footer,
  heightShare = modal ? 0.85 : 0.65,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const low = useWindowDimensions().height < LOW_BELOW;
  const covered = useIsCovered();
  const insets = useSafeAreaInsets();
  const { offset, raised, handlers } = useSheetDrag(onClose);
  const overlaid = useIsModalOpen();
  useDismissKey(!modal && !covered && !overlaid, onClose);
  const [height, setHeight] = useState(0);
  // A modal sheet on the left begins over the rail.
  const overRail = modal && side === 'left' ? RAIL_WIDTH : 0;
  const depth = wide ? PANEL_WIDTH + space.md - overRail : height;
  useCoverEdge(wide ? side : 'bottom', covered ? 0 : depth);

  const usual = low ? 'heading' : 'title';
  const share = raised || low ? FULL_SHARE : heightShare;
  const placement = wide
    ? [
        styles.side,
        {
          marginBottom: insets.bottom,
          transform: [{ translateX: offset }],
        },
      ]
    : [
        styles.bottom,
        {
          maxHeight: `${share * 100}%` as const,
          paddingBottom: insets.bottom,
          transform: [{ translateY: offset }],
        },
      ];

  return (
    <View
      style={[
        styles.stage,
        wide && styles.stageWide,
        wide && side === 'left' && styles.stageLeft,
      ]}
    >
      <Animated.View
        role={modal ? undefined : 'dialog'}
        aria-label={modal ? undefined : title}
        style={[styles.panel, placement]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View
          style={[styles.head, wide && styles.headWide]}
          {...(wide ? null : handlers)}
        >
          {!wide && <View style={styles.handle} />}
          <Row gap="xs">
            <Row wrap gap="xs" style={styles.fill}>
              <Text
                role="heading"
                aria-level={2}
                variant={title.length > LONG_TITLE ? 'strong' : usual}
                numberOfLines={low ? 2 : 5}
                style={styles.title}
              >
                {title}
              </Text>
              {badge}
            </Row>
            <IconButton
              icon="close"
              tone="soft"
              label={t('dismiss')}
              onPress={onClose}
            />
          </Row>
          {/* On a line of its own, so that a changing badge cannot move the buttons below. */}
          {subtitle ? (
            <Text
              variant="small"
              tone="soft"
              numberOfLines={2}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <ScrollView
          style={[styles.middle, wide && styles.grow]}
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer ? (
          <ScrollView
            style={styles.end}
            contentContainerStyle={styles.footer}
            keyboardShouldPersistTaps="handled"
          >
            {footer}
          </ScrollView>
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The body gives way first, down to a few lines; only then does the footer scroll.
  middle: { flexGrow: 0, flexShrink: 1e6, minHeight: 72 },
  end: { flexGrow: 0, flexShrink: 1 },
  grow: { flexGrow: 1 },
  over: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  stageWide: { alignItems: 'flex-end', padding: space.md },
  stageLeft: { alignItems: 'flex-start' },
  panel: {
    backgroundColor: palette.sheet,
    borderColor: palette.glow,
    ...glowShadow,
  },
  side: {
    flex: 1,
    width: PANEL_WIDTH,
    borderRadius: radii.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
  bottom: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  head: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingBottom: space.sm,
  },
  headWide: { paddingTop: 12 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  subtitle: { marginRight: 12 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: space.xs,
    borderRadius: radii.round,
    backgroundColor: palette.handle,
  },
  body: { gap: space.sm, padding: space.md, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
});
