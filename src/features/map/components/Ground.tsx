import type { ReactElement } from 'react';
import type { GoogleGroundProps } from '../types';
import { GoogleGround } from './GoogleGround';
import { PlanGround } from './PlanGround';
import { ScaleBar } from './ScaleBar';

type Props = Omit<GoogleGroundProps, 'apiKey'> & { apiKey: string | null };

/** With no key, Google's map is never mounted and nothing is requested from Google. */
export function Ground({ apiKey, ...props }: Props): ReactElement {
  return apiKey ? (
    <GoogleGround {...props} apiKey={apiKey} />
  ) : (
    <>
      <PlanGround {...props} />
      <ScaleBar camera={props.camera} />
    </>
  );
}
