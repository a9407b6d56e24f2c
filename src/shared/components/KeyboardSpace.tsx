import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** How far below the top of the window screens begin: the status bar and the strips. */
export const ScreenTopContext = createContext(0);

/** Fills its screen, less the part that the keyboard covers. */
export function KeyboardSpace({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContext(ScreenTopContext)}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
});
