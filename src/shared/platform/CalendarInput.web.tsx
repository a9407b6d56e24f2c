import type { ChangeEvent, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { palette } from '../constants/theme';
import type { CalendarInputProps } from './types';

export function CalendarInput(props: CalendarInputProps): ReactElement {
  return createElement('input', {
    type: props.mode,
    'aria-label': props.label,
    'aria-invalid': props.invalid,
    value: props.value,
    // Without a bound, a browser takes years of six digits.
    max: props.mode === 'date' ? '9999-12-31' : undefined,
    onChange: (event: ChangeEvent<HTMLInputElement>) =>
      props.onChange(event.target.value),
    onBlur: props.onBlur,
    style: [styles.input, props.style],
  });
}

const styles = StyleSheet.create({
  input: {
    boxSizing: 'border-box',
    width: '100%',
    borderStyle: 'solid',
    borderWidth: 0,
    backgroundColor: palette.transparent,
    fontFamily: 'System',
  },
});
