import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { palette } from '../constants/theme';
import { useIsCovered } from '../hooks/layout';
import { KeyboardSpace, ScreenTopContext } from './KeyboardSpace';

interface Props {
  /** Names the dialog. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A scrim over the whole window. Escape, Android's Back and a tap outside close it. */
export function Overlay({
  label,
  onClose,
  children,
}: Props): ReactElement | null {
  if (useIsCovered()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <View style={styles.content}>
        <ScreenTopContext value={0}>
          <KeyboardSpace>{children}</KeyboardSpace>
        </ScreenTopContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
