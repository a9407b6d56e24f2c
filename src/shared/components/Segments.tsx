import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, space, TOUCH } from '../constants/theme';
import type { Option } from '../types/option';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="small"
              tone={chosen ? 'plain' : 'soft'}
              center
              style={styles.words}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    minHeight: TOUCH,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.header,
  },
  chosen: { backgroundColor: palette.indigo, borderColor: palette.indigo },
  words: { fontWeight: '600' },
});
