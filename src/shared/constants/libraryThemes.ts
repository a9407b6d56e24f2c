import { DarkTheme } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { palette } from './theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.glow,
    background: palette.ground,
    card: palette.header,
    text: palette.text,
    border: palette.line,
    notification: palette.warn,
  },
};

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.glow,
    onPrimary: palette.onBright,
    background: palette.ground,
    surface: palette.sheet,
    surfaceVariant: palette.line,
    onSurface: palette.text,
    onSurfaceVariant: palette.textSoft,
    outline: palette.fieldLine,
    outlineVariant: palette.line,
    error: palette.dangerText,
  },
};
