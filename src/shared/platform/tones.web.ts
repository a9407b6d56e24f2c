import { useEffect } from 'react';
import { create } from 'zustand';

const alarm = new URL('../../../assets/alarm.wav', import.meta.url).href;
const chime = new URL('../../../assets/chime.wav', import.meta.url).href;

const useBlocked = create<boolean>(() => false);

// A browser allows sound once the user has touched the page.
for (const gesture of ['click', 'keyup']) {
  addEventListener(gesture, () => useBlocked.setState(false), true);
}

function play(audio: HTMLAudioElement): void {
  audio.play().catch((error: DOMException) => {
    if (error.name === 'NotAllowedError') {
      useBlocked.setState(true);
    }
  });
}

export function useAlarm(sounding: boolean): void {
  const blocked = useBlocked();
  useEffect(() => {
    if (!sounding || blocked) {
      return undefined;
    }
    const audio = new Audio(alarm);
    audio.loop = true;
    play(audio);
    return () => audio.pause();
  }, [sounding, blocked]);
}

export function playChime(): void {
  play(new Audio(chime));
}

export function useSoundBlocked(): boolean {
  return useBlocked();
}
