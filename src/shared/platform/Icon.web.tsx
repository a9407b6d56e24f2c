import type { ReactElement } from 'react';
import paths from 'virtual:icon-paths';
import type { IconProps } from './types';

export type { IconName } from './types';

const fixed = { flex: 'none', pointerEvents: 'none' } as const;

export function Icon({ name, size, color }: IconProps): ReactElement {
  const outline = paths[name];
  if (outline === undefined) {
    console.error(`The icon "${name}" is not in this build.`);
  }
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      style={fixed}
      aria-hidden
    >
      <path d={outline} fill={color} />
    </svg>
  );
}
