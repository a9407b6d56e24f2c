import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_WIDTH, space } from '../../../shared/constants/theme';
import { useCan, useIsWide, useScreenWidth } from '../../../shared/hooks';
import type { Insets } from '../utils/camera';

/** The share of a phone's height that the detail sheet takes. */
export const SHEET_SHARE = 0.66;
export const MOVEMENTS_WIDTH = 340;
/** From a pin's centre to beyond its label, plus the controls along that edge. */
const CLEARANCE = { top: 156, right: 104, bottom: 136, left: 56 };
/** A phone on its side has room only between the corner buttons. */
const SHORT_CLEARANCE = { top: 132, right: 104, bottom: 48, left: 104 };
/** An upright phone has height to spare: below the tools, the site gets the whole width. */
const UPRIGHT_CLEARANCE = { ...CLEARANCE, top: 300, right: CLEARANCE.left };
const SHORT_BELOW = 400;
const ROOMY_FROM = 640;
const MOVEMENTS_FROM = 900;

export interface MapLayout {
  /** What a docked panel takes from the right. */
  panelWidth: number;
  /** The width left for the map or the list. */
  width: number;
  /** The tools fit beside the search. */
  roomy: boolean;
  /** A sheet covers the lower part. */
  covered: boolean;
  /** The lock's panel has docked in the detail's place. */
  detailHidden: boolean;
  showsMapTools: boolean;
  showsMovements: boolean;
  bottom: number;
  insets: Insets;
}

interface Contents {
  detailOpen: boolean;
  lockSheetOpen: boolean;
  height: number;
  noticesHeight: number;
}

export function useMapLayout({
  detailOpen,
  lockSheetOpen,
  height,
  noticesHeight,
}: Contents): MapLayout {
  const screenWidth = useScreenWidth();
  const wide = useIsWide();
  const safe = useSafeAreaInsets();
  const readsHistory = useCan('readHistory');
  return useMemo(() => {
    const docked = wide && (detailOpen || lockSheetOpen);
    const panelWidth = docked ? PANEL_WIDTH + space.md : 0;
    const width = screenWidth - panelWidth;
    const covered = detailOpen && !wide;
    const showsMovements = readsHistory && width >= MOVEMENTS_FROM;
    const notices = showsMovements ? 0 : Math.min(noticesHeight, height / 4);
    const short = wide && height < SHORT_BELOW;
    const upright = !wide && !covered && height - notices >= 1.9 * width;
    const usual = upright ? UPRIGHT_CLEARANCE : CLEARANCE;
    const clear = short ? SHORT_CLEARANCE : usual;
    const left = showsMovements ? MOVEMENTS_WIDTH + space.xl : 0;
    return {
      panelWidth,
      width,
      roomy: width >= ROOMY_FROM,
      covered,
      detailHidden: wide && lockSheetOpen,
      showsMapTools: !covered && !(short && width < ROOMY_FROM),
      showsMovements,
      bottom: safe.bottom,
      insets: {
        top: clear.top,
        left: clear.left + left,
        right: covered ? clear.left : clear.right + panelWidth,
        bottom: covered
          ? height * SHEET_SHARE + clear.left
          : clear.bottom + safe.bottom + notices,
      },
    };
  }, [
    detailOpen,
    lockSheetOpen,
    wide,
    screenWidth,
    height,
    noticesHeight,
    readsHistory,
    safe.bottom,
  ]);
}
