import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayer } from '../../store/layers';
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

/** A scrim over the screen, which leaves the strips above it bright. Escape, Back and a tap outside close it. */
export function Overlay(props: Props): ReactElement | null {
  return useIsCovered() ? null : <Scrim {...props} />;
}

function Scrim({ label, onClose, children }: Props): ReactElement {
  const overlaid = useLayer(onClose);
  const top = useContext(ScreenTopContext);
  const { left, right } = useSafeAreaInsets();
  return (
    <Modal label={label} overlaid={overlaid} onClose={onClose}>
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
