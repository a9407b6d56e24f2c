import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../shared/components';
import { palette, space, TOUCH } from '../../../shared/constants/theme';

const TABS = ['movements', 'activity'] as const;
export type HistoryTab = (typeof TABS)[number];

interface Props {
  value: HistoryTab;
  onChange: (tab: HistoryTab) => void;
}

export function HistoryTabs({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(tab => (
        <Touchable
          key={tab}
          wash
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.chosen]}
        >
          <Text variant="strong" tone={tab === value ? 'glow' : 'soft'}>
            {t(`tab.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginTop: -12,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  tab: {
    flex: 1,
    maxWidth: 200,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: palette.transparent,
  },
  chosen: { borderBottomColor: palette.glow },
});
