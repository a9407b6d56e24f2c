import type { ReactElement } from 'react';
import type { MovementResult } from '../../../../domain/vocabulary';
import { type IconName, IconText } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';

export const RESULT_LOOKS: Record<
  MovementResult,
  { icon: IconName; tone: Tone }
> = {
  granted: { icon: 'check-circle', tone: 'ok' },
  denied: { icon: 'close-circle', tone: 'danger' },
};

export function Outcome({
  result,
  children,
}: {
  result: MovementResult;
  children: string;
}): ReactElement {
  return <IconText {...RESULT_LOOKS[result]}>{children}</IconText>;
}
