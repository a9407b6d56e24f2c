import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../constants/theme';
import { useIsCovered } from '../hooks/layout';
import { Modal } from '../platform/Modal';
import { KeyboardSpace, ScreenTopContext } from './KeyboardSpace';

interface Props {
  /** Names the dialog. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A scrim over the screen, which leaves the strips above it bright. Escape, Android's Back and a tap outside close it. */
export function Overlay({
  label,
  onClose,
  children,
}: Props): ReactElement | null {
  const top = useContext(ScreenTopContext);
  const { left, right } = useSafeAreaInsets();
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
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <View
        style={[
          styles.scrim,
          { marginTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <KeyboardSpace>{children}</KeyboardSpace>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim, pointerEvents: 'box-none' },
});
