import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Modules from 'react-native-qrcode-svg';
import { palette, radii } from '../constants/theme';

interface Props {
  value: string;
  label: string;
  ref?: Ref<View>;
}

export function QrCode({ value, label, ref }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <View
        ref={ref}
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
      >
        <Modules
          value={value}
          size={240}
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
