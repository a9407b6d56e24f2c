import type { ReactElement } from 'react';
import { useMarksInTurn } from '../hooks/useMarksInTurn';
import type { GoogleGroundProps, PlanGroundProps } from '../types';
import { PaddedGoogleGround } from './PaddedGoogleGround';
import { PlanGround } from './PlanGround';
import { ScaleBar } from './ScaleBar';

/** Below this the scale would lie under the corner buttons. */
const SCALE_FROM_WIDTH = 290;

interface Props
  extends
    PlanGroundProps,
    Pick<GoogleGroundProps, 'onPressMark' | 'onFailure'> {
  apiKey: string | null;
  panelWidth?: number;
}

/** On a plan, or with no key, Google's map is never mounted and nothing is requested from Google. */
export function Ground({ apiKey, ...props }: Props): ReactElement {
  const marks = useMarksInTurn(props.marks);
  return apiKey && !props.frame ? (
    <PaddedGoogleGround {...props} marks={marks} apiKey={apiKey} />
  ) : (
    <>
      <PlanGround {...props} marks={marks} />
      {!props.frame && props.size.width >= SCALE_FROM_WIDTH && (
        <ScaleBar camera={props.camera} />
      )}
    </>
  );
}
