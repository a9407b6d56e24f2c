// Writes assets/alarm.wav and assets/chime.wav.
import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

const RATE = 16_000;

const sine = (hertz: number, time: number): number =>
  Math.sin(2 * Math.PI * hertz * time);

/** Two alternating pitches, twice, and a rest before the loop repeats. */
function alarm(time: number): number {
  const BEEP = 0.25;
  const beep = Math.floor(time / BEEP);
  const hertz = beep % 2 === 0 ? 960 : 720;
  const fade = Math.min(1, (time % BEEP) * 100, (BEEP - (time % BEEP)) * 100);
  return beep < 4
    ? fade * (0.6 * sine(hertz, time) + 0.2 * sine(3 * hertz, time))
    : 0;
}

/** A falling third, as of a doorbell. */
function chime(time: number): number {
  const strike = (hertz: number, since: number): number =>
    since < 0
      ? 0
      : 0.5 *
        Math.min(1, since * 200) *
        Math.exp(-5 * since) *
        sine(hertz, since);
  return strike(784, time) + strike(622, time - 0.3);
}

function write(
  name: string,
  seconds: number,
  wave: (time: number) => number,
): void {
  const file = new wavefile.WaveFile();
  const samples = Array.from({ length: seconds * RATE }, (_, index) =>
    Math.round(32_767 * wave(index / RATE)),
  );
  file.fromScratch(1, RATE, '16', samples);
  writeFileSync(
    new URL(`../assets/${name}.wav`, import.meta.url),
    file.toBuffer(),
  );
}

write('alarm', 1.5, alarm);
write('chime', 1.5, chime);
