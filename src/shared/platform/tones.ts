import { useEffect } from 'react';
import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';

const alarm = require('../../../assets/alarm.wav') as number;
const chime = require('../../../assets/chime.wav') as number;

const FOREVER = -1;

function soundWhenSilenced(): void {
  if (Platform.OS === 'ios') {
    // Asked to mix, the library adds a Bluetooth option that iOS refuses for playback, and hides the error.
    Sound.setCategory('Playback', false);
  } else {
    // Mixing keeps another app's sound from pausing the alarm.
    Sound.setCategory('Alarm', true);
  }
}

/** Plays a bundled tone, and returns how to stop it. */
function play(asset: number, repeats: number): () => void {
  let stopped = false;
  soundWhenSilenced();
  const sound = new Sound(Image.resolveAssetSource(asset).uri, '', error => {
    if (error || stopped) {
      sound.release();
    } else {
      sound.setNumberOfLoops(repeats).play(() => sound.release());
    }
  });
  return () => {
    stopped = true;
    sound.stop(() => sound.release());
  };
}

export function useAlarm(sounding: boolean): void {
  useEffect(() => (sounding ? play(alarm, FOREVER) : undefined), [sounding]);
}

export function playChime(): void {
  play(chime, 0);
}

/** Only a browser can refuse to play. */
export function useSoundBlocked(): boolean {
  return false;
}
