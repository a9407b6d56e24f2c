import type { ReactElement } from 'react';
import { useMarksInTurn } from '../hooks/useMarksInTurn';
import type { GoogleGroundProps } from '../types';
import { GoogleGround } from './GoogleGround';
import { PlanGround } from './PlanGround';
import { ScaleBar } from './ScaleBar';

/** Below this the scale would lie under the corner buttons. */
const SCALE_FROM_WIDTH = 290;

type Props = Omit<GoogleGroundProps, 'apiKey'> & { apiKey: string | null };

/** With no key, Google's map is never mounted and nothing is requested from Google. */
export function Ground({ apiKey, ...props }: Props): ReactElement {
  const marks = useMarksInTurn(props.marks);
  return apiKey ? (
    <GoogleGround {...props} marks={marks} apiKey={apiKey} />
  ) : (
    <>
      <PlanGround {...props} marks={marks} />
      {props.size.width >= SCALE_FROM_WIDTH && (
        <ScaleBar camera={props.camera} />
      )}
    </>
  );
}
