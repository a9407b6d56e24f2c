import { activate, deactivate } from '@thehale/react-native-keep-awake';
import { useEffect } from 'react';

// The screen has one switch, which an emergency and a preference may both hold.
let holders = 0;

export function useKeepAwake(on: boolean): void {
  useEffect(() => {
    if (!on) {
      return undefined;
    }
    holders += 1;
    activate();
    return () => {
      holders -= 1;
      if (holders === 0) {
        deactivate();
      }
    };
  }, [on]);
}
