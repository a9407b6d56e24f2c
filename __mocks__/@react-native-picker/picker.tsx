import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

// Jest loads the library's iOS half, and the app uses only its Android half.
export function Picker(props: PropsWithChildren) {
  return <View {...props} />;
}
Picker.Item = View;
