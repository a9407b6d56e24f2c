import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AlertNotifier } from '../features/alerts';
import { EmergencySheet, EmergencyStrip } from '../features/emergency';
import { ExitChime } from '../features/modes';
import { ScreenTopContext } from '../shared/components/KeyboardSpace';
import { ToastHost } from '../shared/components/Toast';
import { palette } from '../shared/constants/theme';
import { LinkDownNotice } from './LinkDownNotice';

interface Props {
  signedIn: boolean;
  children: ReactNode;
}

/** What stays in view on every screen. */
export function AppFrame({ signedIn, children }: Props): ReactElement {
  const [screenTop, setScreenTop] = useState(0);
  return (
    <ScreenTopContext value={screenTop}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
        {signedIn && (
          <>
            <EmergencyStrip />
            <LinkDownNotice />
            <AlertNotifier />
            <ExitChime />
          </>
        )}
        <View
          role="main"
          style={styles.screens}
          onLayout={event => setScreenTop(event.nativeEvent.layout.y)}
        >
          {children}
          {signedIn && <EmergencySheet />}
        </View>
        <ToastHost />
      </SafeAreaView>
    </ScreenTopContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.header },
  screens: { flex: 1, backgroundColor: palette.ground },
});
