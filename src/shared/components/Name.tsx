import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** A name on one line. It is cut in the middle, as long names often differ only at the end. */
export function Name(
  props: Omit<TextProps, 'children'> & { children: string },
): ReactElement {
  return <Text {...props} numberOfLines={1} ellipsizeMode="middle" />;
}
