import { useState, type ReactElement } from 'react';
import type { LargeImageProps } from '../types';

const shown = { width: '100%', height: '100%', objectFit: 'contain' } as const;
const hidden = { ...shown, visibility: 'hidden' } as const;

/**
 * Chromium draws no frame while it decodes a CSS background, which react-native-web's `Image` is,
 * or a picture that is only partly loaded. For a large plan that freezes the page for half a second.
 */
export function LargeImage({ uri, testID }: LargeImageProps): ReactElement {
  const [loaded, setLoaded] = useState<string>();
  return (
    <img
      data-testid={testID}
      src={uri}
      alt=""
      decoding="async"
      onLoad={() => setLoaded(uri)}
      style={loaded === uri ? shown : hidden}
    />
  );
}
