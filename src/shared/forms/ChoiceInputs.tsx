import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ChoiceDialog } from '../components/ChoiceDialog';
import { FieldFrame, fieldStyles } from '../components/FieldFrame';
import type { FieldWords } from '../components/FieldFrame';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { palette, radii, space } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { Option } from '../types/option';

interface Props<Value> extends FieldWords {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Opens a list, which can be searched when it is long. */
export function SearchChoiceInput<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        onPress={() => setChoosing(true)}
        style={[
          fieldStyles.box,
          styles.box,
          error ? fieldStyles.invalid : null,
        ]}
      >
        <Text
          numberOfLines={3}
          style={[fieldStyles.value, !chosen && styles.unchosen]}
        >
          {chosen?.label ?? t('choose')}
        </Text>
        <Icon name="chevron-down" size={22} color={palette.textSoft} />
      </Touchable>
      {choosing && (
        <ChoiceDialog
          visible
          title={label}
          options={options}
          selected={[value]}
          onPick={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

/** The platform's drop-down. iOS has only a tall wheel, so there it is the list. */
export function MenuInput<Value>(props: Props<Value>): ReactElement {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') return <SearchChoiceInput {...props} />;

  const { label, hint, error, options, value, onChange } = props;
  const chosen = options.some(option => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          error ? fieldStyles.invalid : null,
        ]}
      >
        <Picker
          aria-label={label}
          // Android's picker passes on only this one.
          accessibilityLabel={label}
          mode="dropdown"
          dropdownIconColor={palette.textSoft}
          selectedValue={chosen ? String(value) : ''}
          style={styles.picker}
          onValueChange={picked => {
            const option = options.find(each => String(each.value) === picked);
            if (option) onChange(option.value);
          }}
        >
          {!chosen && <Picker.Item value="" label={t('choose')} />}
          {options.map(option => (
            <Picker.Item
              key={String(option.value)}
              value={String(option.value)}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.sm },
  unchosen: { color: palette.textFaint },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: space.sm,
    borderWidth: 0,
    borderRadius: radii.sm,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.header,
  },
});
