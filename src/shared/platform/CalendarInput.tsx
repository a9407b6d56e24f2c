import { format, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, Text } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import type { CalendarInputProps } from './types';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// The picker works in the phone's zone. On this day no zone skips an hour.
const ORDINARY_DAY = new Date(2001, 0, 15);

export function CalendarInput(props: CalendarInputProps): ReactElement {
  const { mode, value } = props;
  const { t, i18n } = useTranslation();
  const [picking, setPicking] = useState(false);
  const shown = value ? (props.display ?? value) : '–';
  const close = (): void => {
    setPicking(false);
    props.onBlur?.();
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={props.label}
        aria-valuetext={shown}
        style={({ pressed }) => pressed && styles.pressed}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      >
        <Text style={[styles.value, props.style]}>{shown}</Text>
      </Pressable>
      {picking && (
        <DateTimePicker
          isVisible
          mode={mode}
          date={value ? parse(value, patterns[mode], ORDINARY_DAY) : new Date()}
          is24Hour
          locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
          isDarkModeEnabled
          themeVariant="dark"
          confirmTextIOS={t('done')}
          cancelTextIOS={t('cancel')}
          onCancel={close}
          onConfirm={picked => {
            props.onChange(format(picked, patterns[mode]));
            close();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: 12, textAlignVertical: 'center' },
  pressed: { opacity: 0.7 },
});
