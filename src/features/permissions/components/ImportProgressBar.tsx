import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Text } from '../../../shared/components';
import { palette, space } from '../../../shared/constants/theme';
import type { Progress } from '../api/files';

export function ImportProgressBar({ step, share }: Progress): ReactElement {
  const { t } = useTranslation('imports');
  const label = t(`steps.${step}`);
  const percent = Math.round(share * 100);
  return (
    <Column gap="xs">
      <Text variant="small" tone="soft" figures>
        {t('progress', { step: label, percent })}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: palette.line,
  },
  done: { flex: 1, backgroundColor: palette.glow },
});
