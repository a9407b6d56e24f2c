import fc from 'fast-check';
import { expect, test } from 'vitest';
import { merge } from '../../src/shared/forms/merge';

test('a member list keeps what either admin added, and loses what either removed', () => {
  const members = fc.subarray([...'abcdef']);
  fc.assert(
    fc.property(members, members, members, (opened, mine, theirs) => {
      const expected = [...'abcdef'].filter(id =>
        opened.includes(id)
          ? mine.includes(id) && theirs.includes(id)
          : mine.includes(id) || theirs.includes(id),
      );
      expect(merge({ opened, mine, theirs }).values.toSorted()).toEqual(
        expected,
      );
    }),
    { seed: 1 },
  );
});

test('a replaced tag does not come back, and a PIN being typed stays', () => {
  const lost = { id: '1', method: 'rfid', value: 'A1', revoked: false };
  const replacement = { id: '2', method: 'rfid', value: 'B2', revoked: false };
  const pin = { method: 'pin', value: '4821' };
  const { values } = merge<object[]>({
    opened: [lost],
    mine: [lost, pin],
    theirs: [{ ...lost, revoked: true }, replacement],
  });
  expect(values).toEqual([{ ...lost, revoked: true }, pin, replacement]);
});

test('two edits of one output are joined, and where they clash the typing stays and is reported', () => {
  const output = (label: string, icon: string) => ({
    outputs: [{ name: 'light', label, icon }],
  });
  expect(
    merge({
      opened: output('Light', 'bulb'),
      mine: output('Lamp', 'bulb'),
      theirs: output('Flood', 'sun'),
    }),
  ).toEqual({
    values: output('Lamp', 'sun'),
    changes: [
      {
        path: 'outputs.0.label',
        kind: 'value',
        value: 'Flood',
        overruled: true,
      },
      { path: 'outputs.0.icon', kind: 'value', value: 'sun', overruled: false },
    ],
  });
});
