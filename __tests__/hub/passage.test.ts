import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rig } from './support/rig';

/** People come to a turnstile with these pauses before them, and the backend grants each at once. */
async function queue(pausesMs: number[], holdSeconds = 20, travelMs = 0) {
  const site = await rig({ type: 'turnstile', travelMs }, { holdSeconds });
  for (const pause of pausesMs) {
    await site.wait(pause);
    const decide = await site.read();
    await decide(true);
  }
  await site.wait(6000);
  await site.hub.stop();
  return site;
}

test('everybody in a short queue at a turnstile gets a pulse, however it turns and whatever its hold time', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(0, 0, 150, 450, 600, 1900), {
        minLength: 5,
        maxLength: 8,
      }),
      fc.constantFrom(1, 20),
      fc.constantFrom(0, 300),
      async (pauses, holdSeconds, travelMs) => {
        const site = await queue(pauses, holdSeconds, travelMs);
        expect(site.events()).toEqual([]);
        expect(site.pulses()).toHaveLength(pauses.length);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('a grant whose turn does not come within 5 s is taken back as busy, and opens nothing later', async () => {
  const site = await queue(Array(11).fill(0));
  expect(site.pulses()).toHaveLength(9);
  expect(site.events()).toEqual(Array(2).fill('denied barrier_busy'));
});
