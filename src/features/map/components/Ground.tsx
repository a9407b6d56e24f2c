import type { ReactElement } from 'react';
import { useMarksInTurn } from '../hooks/useMarksInTurn';
import type { GoogleGroundProps } from '../types';
import { GoogleGround } from './GoogleGround';
import { PlanGround } from './PlanGround';
import { ScaleBar } from './ScaleBar';

type Props = Omit<GoogleGroundProps, 'apiKey'> & { apiKey: string | null };

/** With no key, Google's map is never mounted and nothing is requested from Google. */
export function Ground({ apiKey, ...props }: Props): ReactElement {
  const marks = useMarksInTurn(props.marks);
  return apiKey ? (
    <GoogleGround {...props} marks={marks} apiKey={apiKey} />
  ) : (
    <>
      <PlanGround {...props} marks={marks} />
      <ScaleBar camera={props.camera} />
    </>
  );
}
