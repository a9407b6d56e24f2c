import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { space } from '../constants/theme';

interface ColumnProps extends ViewProps {
  gap?: number | keyof typeof space;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  spread?: boolean;
}

export function Column({
  gap = 'sm',
  style,
  ...rest
}: ColumnProps): ReactElement {
  const size = typeof gap === 'number' ? gap : space[gap];
  return <View {...rest} style={[{ rowGap: size, columnGap: size }, style]} />;
}

export function Row({ wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
