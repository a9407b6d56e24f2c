import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../shared/components';
import { palette, space, TOUCH } from '../../../shared/constants/theme';
import { useIsWide } from '../../../shared/hooks';

const TABS = ['movements', 'activity'] as const;
type HistoryTab = (typeof TABS)[number];

interface Props {
  value: HistoryTab;
  onChange: (tab: HistoryTab) => void;
}

export function HistoryTabs({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const wide = useIsWide();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(tab => (
        <Touchable
          key={tab}
          wash
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[
            styles.tab,
            wide && styles.wideTab,
            tab === value && styles.chosen,
          ]}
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
    flexWrap: 'wrap',
    marginTop: -12,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: palette.transparent,
  },
  wideTab: { flexGrow: 0, minWidth: 200 },
  chosen: { borderBottomColor: palette.glow },
});
