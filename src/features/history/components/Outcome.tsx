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

/** An opening that nobody asked for has no result. */
export function lookOf(result: MovementResult | null): {
  icon: IconName;
  tone: Tone;
} {
  return result ? RESULT_LOOKS[result] : { icon: 'alert', tone: 'danger' };
}

export function Outcome({
  result,
  children,
}: {
  result: MovementResult | null;
  children: string;
}): ReactElement {
  return <IconText {...lookOf(result)}>{children}</IconText>;
}
