import type { ReactElement } from 'react';
import type { Camera } from './utils/camera';
import type { Mark } from './utils/marks';
import type { Coordinates, Size } from './utils/projection';

/** What the pins stand on: the plan, or Google's map. */
export interface GroundProps {
  camera: Camera;
  size: Size;
  marks: readonly Mark[];
  renderMark: (mark: Mark) => ReactElement;
  /** The user moved the view. */
  onMove: (camera: Camera) => void;
  onPress?: (at: Coordinates) => void;
}

export type MapFailure = 'key_refused' | 'no_tiles';

export interface GoogleGroundProps extends GroundProps {
  apiKey: string;
  /** On a phone a marker is a picture, and the map reports its presses. */
  onPressMark: (mark: Mark) => void;
  onFailure: (failure: MapFailure) => void;
}
