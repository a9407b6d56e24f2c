import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/app/CrashBoundary';
import { Navigator } from './src/app/Navigator';
import { usePageLanguage } from './src/app/pageLanguage';
import { startUp } from './src/app/startUp';
import './src/i18n';
import { LoadingState } from './src/shared/components';
import { paperTheme } from './src/shared/constants/libraryThemes';
import { palette } from './src/shared/constants/theme';
import { useSessionState } from './src/store/session';

export default function App(): ReactElement {
  const { session, generation } = useSessionState();
  const [started, setStarted] = useState(false);
  usePageLanguage();
  useEffect(() => {
    void startUp().finally(() => setStarted(true));
  }, []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <StatusBar barStyle="light-content" />
          <CrashBoundary>
            {started ? (
              <Navigator key={generation} session={session} />
            ) : (
              <LoadingState />
            )}
          </CrashBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.ground },
});
