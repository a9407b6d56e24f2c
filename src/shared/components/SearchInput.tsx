import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { glowShadow, palette, radii, space } from '../constants/theme';
import { Icon } from '../platform/Icon';
import { fieldStyles, noFocusRing } from './FieldFrame';
import { IconButton } from './RoundButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  /** The glowing pill over the map. */
  floating?: boolean;
}

export function SearchInput({
  label,
  value,
  onChangeText,
  onSubmitEditing,
  floating,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        styles.pill,
        focused && fieldStyles.focused,
        floating && styles.floating,
      ]}
    >
      <Icon name="magnify" size={20} color={palette.glow} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSoft}
        selectionColor={palette.glow}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmitEditing}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[fieldStyles.value, noFocusRing, styles.text]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="soft"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.round, paddingLeft: space.md, paddingRight: 2 },
  floating: {
    minHeight: 50,
    borderColor: palette.glow,
    backgroundColor: palette.sheet,
    ...glowShadow,
  },
  text: { paddingHorizontal: space.sm },
});
