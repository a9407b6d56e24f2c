import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AlertNotifier } from '../features/alerts';
import { DeskHost, NeedsBadge } from '../features/desk';
import { EmergencySheet, EmergencyStrip } from '../features/emergency';
import { Rail, RailEmergencyButton } from '../features/menu';
import { HeaderBadgeContext } from '../shared/components/headerBadge';
import { RollCallStrip } from '../features/rollCall';
import { ScreenTopContext } from '../shared/components/KeyboardSpace';
import { ToastHost } from '../shared/components/Toast';
import { palette } from '../shared/constants/theme';
import { useIsWide } from '../shared/hooks';
import { ModalHost } from '../shared/platform/Modal';
import { LinkDownNotice } from './LinkDownNotice';

const NEEDS_BADGE = <NeedsBadge />;

interface Props {
  signedIn: boolean;
  children: ReactNode;
}

/** What stays in view on every screen. */
export function AppFrame({ signedIn, children }: Props): ReactElement {
  const [screenTop, setScreenTop] = useState(0);
  const wide = useIsWide();
  return (
    <ScreenTopContext value={screenTop}>
      <ModalHost>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
          {signedIn && (
            <>
              <EmergencyStrip />
              <RollCallStrip />
              <LinkDownNotice />
              <AlertNotifier />
            </>
          )}
          <View
            style={styles.body}
            onLayout={event => setScreenTop(event.nativeEvent.layout.y)}
          >
            {signedIn && wide && <RailEmergencyButton />}
            <View role="main" style={styles.screens}>
              <HeaderBadgeContext value={signedIn && NEEDS_BADGE}>
                {children}
              </HeaderBadgeContext>
              {signedIn && <DeskHost />}
              {signedIn && <EmergencySheet />}
            </View>
            {signedIn && wide && <Rail />}
          </View>
        </SafeAreaView>
      </ModalHost>
      <ToastHost />
    </ScreenTopContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.header },
  // The rail stands on the left but comes last, so that Tab reaches the screen first.
  body: { flex: 1, flexDirection: 'row-reverse' },
  screens: { flex: 1, backgroundColor: palette.ground },
});
