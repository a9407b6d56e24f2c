import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { Option } from '../types/option';
import { nameSearch } from '../utils/nameSearch';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { SearchInput } from './SearchInput';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCHABLE_FROM = 13;

interface Props<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** Stays open after a pick. */
  multiple?: boolean;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceDialog<Value>({
  visible,
  title,
  options,
  selected,
  multiple = false,
  onPick,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = nameSearch(search);
  const shown = options.filter(({ label, detail = '' }) =>
    matches(`${label} ${detail}`),
  );

  function close(): void {
    setSearch('');
    onClose();
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      onClose={close}
      scroll={false}
      actions={
        <Button
          grow
          kind={multiple ? 'form' : 'outline'}
          label={t(multiple ? 'done' : 'cancel')}
          onPress={close}
        />
      }
    >
      {options.length >= SEARCHABLE_FROM && (
        <SearchInput
          label={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <FlatList
        data={shown}
        style={styles.list}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={
          <Text tone="soft" center>
            {t('noMatch')}
          </Text>
        }
        renderItem={({ item }) => (
          <ChoiceRow
            option={item}
            multiple={multiple}
            checked={selected.includes(item.value)}
            onPress={() => {
              onPick(item.value);
              if (!multiple) close();
            }}
          />
        )}
      />
    </Dialog>
  );
}

interface RowProps {
  option: Option<unknown>;
  multiple: boolean;
  checked: boolean;
  onPress: () => void;
}

function ChoiceRow({
  option,
  multiple,
  checked,
  onPress,
}: RowProps): ReactElement {
  const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  const dot = checked ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <Touchable
      wash
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      aria-label={option.label}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={multiple ? box : dot}
        size={22}
        color={checked ? palette.glow : palette.textFaint}
      />
      <View style={styles.words}>
        <Text>{option.label}</Text>
        {option.detail ? (
          <Text variant="small" tone="soft">
            {option.detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: 440,
    marginHorizontal: -space.sm,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    borderRadius: radii.md,
  },
  words: { flex: 1 },
});
