import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { palette } from '../constants/theme';
import { FieldFrame, fieldStyles, noFocusRing } from './FieldFrame';
import type { FieldWords } from './FieldFrame';

export interface InputProps extends TextInputProps, FieldWords {
  ref?: Ref<TextInput>;
  /** A button inside the box. */
  right?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  right,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          error ? fieldStyles.invalid : null,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={palette.textFaint}
          selectionColor={palette.glow}
          {...rest}
          style={[fieldStyles.value, noFocusRing, style]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {right}
      </View>
    </FieldFrame>
  );
}
