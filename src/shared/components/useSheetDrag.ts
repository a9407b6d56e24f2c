import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';
import { space } from '../constants/theme';

/** How far a drag must go to close the sheet, or to raise it. */
const DRAG_STEP = 60;
const SLIDE_IN = 40;
const useNativeDriver = Platform.OS !== 'web';

interface Drag {
  offset: Animated.Value;
  raised: boolean;
  handlers: ReturnType<typeof PanResponder.create>['panHandlers'];
}

/** Slides a sheet in, and lets a finger raise, lower or close it. */
export function useSheetDrag(onClose: () => void): Drag {
  const [offset] = useState(() => new Animated.Value(SLIDE_IN));
  const [raised, setRaised] = useState(false);
  const latest = useRef({ onClose, raised });
  useEffect(() => {
    latest.current = { onClose, raised };
  });

  const { settle, handlers } = useMemo(() => {
    const rest = (): void =>
      Animated.timing(offset, {
        toValue: 0,
        duration: 140,
        useNativeDriver,
      }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dy }) => Math.abs(dy) > space.sm,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
      onPanResponderTerminate: rest,
      onPanResponderRelease: (_, { dy }) => {
        if (dy > DRAG_STEP && !latest.current.raised) latest.current.onClose();
        else if (Math.abs(dy) > DRAG_STEP) setRaised(dy < 0);
        rest();
      },
    });
    return { settle: rest, handlers: panHandlers };
  }, [offset]);
  useEffect(settle, [settle]);

  return { offset, raised, handlers };
}
