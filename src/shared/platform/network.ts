import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

// The default probe calls a Google host, and a site works without internet anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Whether the device has any network. It says nothing about an instance. */
export function useIsOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(
    () =>
      NetInfo.addEventListener(state => setOnline(state.isConnected !== false)),
    [],
  );
  return online;
}

/** Also fires on a change of network, such as from mobile data to the site's Wi-Fi. */
export function onBackOnline(listener: () => void): () => void {
  let network: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const now = isConnected ? type : 'none';
    if (isConnected && network !== undefined && network !== now) {
      listener();
    }
    network = now;
  });
}
