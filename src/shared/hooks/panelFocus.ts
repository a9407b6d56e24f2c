import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no keyboard focus to move. */
export const usePanelFocus: (
  holder: RefObject<View | null>,
  subject: string | undefined,
) => void = () => undefined;
