import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { PlanGroundProps } from '../types';

/** A phone has neither. */
export const useWheelAndKeys: (
  surface: RefObject<View | null>,
  props: PlanGroundProps,
) => void = () => undefined;
