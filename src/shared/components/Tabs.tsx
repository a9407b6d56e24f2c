import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH } from '../constants/theme';
import { useIsWide } from '../hooks/layout';
import type { Option } from '../types/option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Tab> {
  tabs: readonly Option<Tab>[];
  value: Tab;
  onChange: (tab: Tab) => void;
}

/** Goes first in a `ListScreen`, right under its header. */
export function Tabs<Tab extends string>({
  tabs,
  value,
  onChange,
}: Props<Tab>): ReactElement {
  const wide = useIsWide();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value: tab, label }) => (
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
            {label}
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
  wideTab: { flexGrow: 0, paddingHorizontal: space.md },
  chosen: { borderBottomColor: palette.glow },
});
