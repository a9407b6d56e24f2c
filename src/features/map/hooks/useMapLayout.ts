import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_WIDTH, space } from '../../../shared/constants/theme';
import { useCan, useIsWide, useScreenWidth } from '../../../shared/hooks';
import { useDesk } from '../../../store/desk';
import { DESK_WIDTH } from '../../desk';
import type { Insets } from '../utils/camera';

/** The share of a phone's height that the detail sheet takes. */
export const SHEET_SHARE = 0.66;
/** From a pin's centre to beyond its label, plus the controls along that edge. */
const CLEARANCE = { top: 156, right: 104, bottom: 136, left: 56 };
/** A phone on its side has room only between the corner buttons. */
const SHORT_CLEARANCE = { top: 132, right: 104, bottom: 48, left: 104 };
/** An upright phone has height to spare: below the tools, the site gets the whole width. */
const UPRIGHT_CLEARANCE = { ...CLEARANCE, top: 300, right: CLEARANCE.left };
const SHORT_BELOW = 400;
const ROOMY_FROM = 640;
/** With less height above the desk's sheet, the tools would lie under the emergency button. */
const TOOLS_FROM = 320;
/** From here the desk stays beside the map while it is empty, and then also beside a detail. */
const DESK_FROM = { always: 900, besideDetail: 1300 };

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
  /** How what needs a person is shown. A badge stands in while a detail has its place. */
  desk: 'panel' | 'sheet' | 'badge';
  /** What the desk's panel takes of `panelWidth`. */
  deskWidth: number;
  bottom: number;
  insets: Insets;
}

interface Contents {
  detailOpen: boolean;
  lockSheetOpen: boolean;
  height: number;
  onMap: boolean;
  deskSheetHeight: number;
}

export function useMapLayout({
  detailOpen,
  lockSheetOpen,
  height,
  onMap,
  deskSheetHeight,
}: Contents): MapLayout {
  const screenWidth = useScreenWidth();
  const wide = useIsWide();
  const safe = useSafeAreaInsets();
  const readsHistory = useCan('readHistory');
  const needed = useDesk(desk => desk.slots.length > 0);
  return useMemo(() => {
    const docked = wide && (detailOpen || lockSheetOpen);
    // On an upright tablet a panel would leave the site a narrow strip.
    const stacked =
      !wide || (screenWidth < DESK_FROM.always && height > screenWidth);
    const hasPanel =
      !stacked &&
      !lockSheetOpen &&
      (!detailOpen || screenWidth >= DESK_FROM.besideDetail) &&
      (needed || (onMap && readsHistory && screenWidth >= DESK_FROM.always));
    const hasSheet = stacked && !detailOpen && !docked && needed;
    const deskWidth = hasPanel ? DESK_WIDTH + space.md : 0;
    const panelWidth = deskWidth + (docked ? PANEL_WIDTH + space.md : 0);
    const width = screenWidth - panelWidth;
    const covered = detailOpen && !wide;
    const sheetHeight = hasSheet ? deskSheetHeight : 0;
    const short = wide && height < SHORT_BELOW;
    const tallFrom = (hasSheet ? 1.7 : 1.9) * width;
    const upright = !wide && !covered && height - sheetHeight >= tallFrom;
    const usual = upright ? UPRIGHT_CLEARANCE : CLEARANCE;
    const clear = short ? SHORT_CLEARANCE : usual;
    return {
      panelWidth,
      width,
      roomy: width >= ROOMY_FROM,
      covered,
      detailHidden: wide && lockSheetOpen,
      showsMapTools:
        !covered &&
        !(hasSheet && height - sheetHeight < TOOLS_FROM) &&
        !(short && width < ROOMY_FROM),
      desk: hasPanel ? 'panel' : hasSheet ? 'sheet' : 'badge',
      deskWidth,
      bottom: hasSheet ? 0 : safe.bottom,
      insets: {
        top: clear.top,
        left: clear.left,
        right: covered ? clear.left : clear.right + panelWidth,
        bottom: covered
          ? height * SHEET_SHARE + clear.left
          : Math.max(
              clear.bottom + safe.bottom,
              sheetHeight + (upright ? clear.bottom : clear.left),
            ),
      },
    };
  }, [
    detailOpen,
    lockSheetOpen,
    wide,
    screenWidth,
    height,
    onMap,
    needed,
    deskSheetHeight,
    readsHistory,
    safe.bottom,
  ]);
}
