import type { ReactElement, RefObject } from 'react';
import type { View } from 'react-native';
import type { Camera, Insets } from './utils/camera';
import type { Mark } from './utils/marks';
import type { PlanFrame } from './utils/planFrame';
import type { Coordinates, Point, Size } from './utils/projection';

/** What the pins stand on: a plan, the grid or Google's map. */
export interface GroundProps {
  camera: Camera;
  size: Size;
  marks: readonly Mark[];
  renderMark: (mark: Mark) => ReactElement;
  /** The user moved the view. */
  onMove: (camera: Camera) => void;
  onPress?: (at: Coordinates) => void;
}

export interface PlanGroundProps extends GroundProps {
  /** Without one, the pins stand on a grid. */
  frame?: PlanFrame;
  /** Takes the keyboard's focus. */
  surface?: RefObject<View | null>;
  /** Gets the arrow keys, which otherwise move the view. */
  onArrowKey?: (pixels: Point) => void;
}

export type MapFailure = 'key_refused' | 'no_tiles';

export interface GoogleGroundProps extends GroundProps {
  apiKey: string;
  /** Google keeps its logo and credits out of these edges, and the camera is centred between them. */
  padding: Insets;
  /** On a phone a marker is a picture, and the map reports its presses. */
  onPressMark: (mark: Mark) => void;
  onFailure: (failure: MapFailure) => void;
}

export interface LargeImageProps {
  uri: string;
  testID: string;
}
