import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput as NativeInput, TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { palette, radii, TOUCH } from '../constants/theme';
import { FieldFrame, noFocusRing } from './FieldFrame';
import type { FieldWords } from './FieldFrame';

export interface InputProps
  extends
    Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'>,
    FieldWords {
  ref?: Ref<NativeInput>;
  /** A button inside the box. */
  right?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  right,
  ...rest
}: InputProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <TextInput
          dense
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.textFaint}
          {...rest}
          error={Boolean(error)}
          style={styles.box}
          outlineStyle={styles.outline}
          contentStyle={[styles.text, noFocusRing, !!right && styles.short]}
        />
        {right ? <View style={styles.right}>{right}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: palette.header },
  outline: { borderRadius: radii.sm },
  text: { minHeight: 48, paddingLeft: 13, paddingRight: 13 },
  short: { paddingRight: TOUCH },
  right: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
