import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { copyText } from '../platform/clipboard';
import { Button } from './Button';
import { SectionLabel } from './SectionLabel';
import { StatusCard } from './StatusCard';
import { Text } from './Text';
import { toast } from './Toast';

interface Props {
  label: string;
  children: string;
}

export function SecretCard({ label, children }: Props): ReactElement {
  const { t } = useTranslation('common');
  const copy = (): void =>
    void copyText(children).then(
      () => toast(t('copied')),
      () => toast(t('notCopied')),
    );
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <StatusCard accessibilityLabel={label}>
        <Text selectable variant="small" tone="glow" style={codeStyles.code}>
          {children}
        </Text>
        <Button
          compact
          kind="outline"
          icon="content-copy"
          label={t('copy')}
          onPress={copy}
        />
      </StatusCard>
    </>
  );
}

export const codeStyles = StyleSheet.create({
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
