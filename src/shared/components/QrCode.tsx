import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Modules from 'react-native-qrcode-svg';
import { palette, radii } from '../constants/theme';

const SIZE = 240;
/** What a dialog takes of the window's width. */
const MARGINS = 66;

interface Props {
  value: string;
  label: string;
}

export function QrCode({ value, label }: Props): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={label}>
        <Modules
          value={value}
          size={Math.min(SIZE, width - MARGINS)}
          quietZone={32}
          color={palette.ink}
          backgroundColor={palette.paper}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.md, overflow: 'hidden' },
});
