import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import { useDesk } from '../../../store/desk';

const hold = (): void => useDesk.setState({ touched: true });
const release = (): void => useDesk.setState({ touched: false });
const TOUCH_PROPS: ViewProps = {
  onPointerEnter: hold,
  onPointerLeave: release,
  onTouchStart: hold,
  onTouchEnd: release,
  onTouchCancel: release,
};

/** For the view around the cards, which then keep their places while it is touched. */
export function useTouchProps(): ViewProps {
  useEffect(() => release, []);
  return TOUCH_PROPS;
}

/** While the map shows the list, an arrival needs no toast. */
export function useDeskInView(shown: boolean): void {
  useFocusEffect(
    useCallback(() => {
      useDesk.setState({ onMap: shown });
      return () => useDesk.setState({ onMap: false });
    }, [shown]),
  );
}
