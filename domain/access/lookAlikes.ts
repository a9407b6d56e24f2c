const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];
const CONFUSED = [
  '0ODQ',
  '1IL',
  '2Z',
  '5S',
  '6G',
  '7T',
  '8B',
  '4A',
  'MN',
  'UV',
];
const MOST_CONFUSIONS = 3;
/** Shorter keys resemble too many others, and longer ones are no plates. */
const KEY_LENGTHS = { least: 4, most: 13 };

function withOneConfusion(key: string): string[] {
  return [...key].flatMap((character, at) =>
    [...(CONFUSED.find(set => set.includes(character)) ?? '')].map(
      other => key.slice(0, at) + other + key.slice(at + 1),
    ),
  );
}

function withOneEdit(key: string): string[] {
  return [...key, ''].flatMap((_, at) => {
    const [head, tail] = [key.slice(0, at), key.slice(at + 1)];
    return [
      head + tail,
      // Two neighbours swapped, as when the permission was typed.
      head + tail.slice(0, 1) + key.slice(at, at + 1) + tail.slice(1),
      ...ALPHABET.flatMap(other => [
        head + other + tail,
        head + other + key.slice(at),
      ]),
    ];
  });
}

/** The plate keys that a camera may have misread as this one, likeliest first. */
export function lookAlikes(key: string): string[] {
  const keys = new Set([key]);
  if (key.length < KEY_LENGTHS.least || key.length > KEY_LENGTHS.most)
    return [key];
  for (let round = 0; round < MOST_CONFUSIONS; round++) {
    for (const other of [...keys].flatMap(withOneConfusion)) keys.add(other);
  }
  for (const other of withOneEdit(key)) keys.add(other);
  return [...keys];
}
