import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../utils/projection';

/** A covered screen is laid out at no size in a browser, which is not worth following. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize(known =>
      known?.width === width && known.height === height
        ? known
        : { width, height },
    );
  }, []);
  return [size, onLayout];
}
