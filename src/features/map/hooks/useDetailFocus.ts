import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no keyboard focus to move. */
export const useDetailFocus: (
  holder: RefObject<View | null>,
  barrierId: string | undefined,
) => void = () => undefined;
