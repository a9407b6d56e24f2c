import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, space, typeScale } from '../constants/theme';
import { useSpokenAlert } from '../platform/device';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldWords {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactElement {
  useSpokenAlert(error && `${label}: ${error}`);
  return (
    <Column gap={6}>
      <Text variant="small" tone="soft" style={styles.label}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="faint">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { fontWeight: '600' } });

/** The box of every control that takes a value. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.header,
  },
  focused: { borderColor: palette.glow },
  invalid: { borderColor: palette.danger },
  value: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: space.sm + 4,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
  },
});

/** For an input whose box shows the focus. Outside a style sheet, so that it outranks the page's focus ring. */
export const noFocusRing = { outlineWidth: 0 };
