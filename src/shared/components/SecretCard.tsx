import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SectionLabel } from './SectionLabel';
import { StatusCard } from './StatusCard';
import { Text } from './Text';

interface Props {
  label: string;
  children: string;
}

export function SecretCard({ label, children }: Props): ReactElement {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <StatusCard accessibilityLabel={label}>
        <Text selectable variant="small" tone="glow" style={codeStyles.code}>
          {children}
        </Text>
      </StatusCard>
    </>
  );
}

export const codeStyles = StyleSheet.create({
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
