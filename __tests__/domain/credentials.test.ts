import { describe, expect, test } from 'vitest';
import { callerNumber } from '../../domain/access/callerNumber';
import {
  matchKey,
  normaliseValue,
  platesMatch,
  problemWithValue,
} from '../../domain/access/credentials';

const pasted = (text: string) => `\u202d${text}\u202c`;

describe('a caller', () => {
  test.each([
    ['DE', '491705550101', '+491705550101'],
    ['DE', '447911123456', '+447911123456'],
    ['DE', '447700900123', '+447700900123'],
    ['DE', '41791234567', '+41791234567'],
    ['DE', '0041791234567', '+41791234567'],
    ['DE', '01705550101', '+491705550101'],
    ['DE', '1705550101', '+491705550101'],
    ['DE', '15112345601', '+4915112345601'],
    ['DE', '0491 5550101', '+494915550101'],
    ['DE', '+49 0171 5550101', '+491715550101'],
    ['DE', pasted('+49 171 555\u20110101'), '+491715550101'],
    ['GB', '447911123456', '+447911123456'],
    ['GB', '07911123456', '+447911123456'],
    ['CH', '41791234567', '+41791234567'],
    ['IT', '3931234567', '+393931234567'],
    ['IT', '393471234567', '+393471234567'],
    ['US', '4402345678', '+14402345678'],
    ['US', '12125550101', '+12125550101'],
    ['US', '011491705550101', '+491705550101'],
    ['', '491705550101', '+491705550101'],
    ['', '00491705550101', '+491705550101'],
    ['', '01705550101', '01705550101'],
    ['DE', 'anonymous', 'anonymous'],
  ])('at a site in "%s" who shows as %s is %s', (country, shown, number) => {
    expect(callerNumber(shown, country)).toBe(number);
  });
});

describe('a plate', () => {
  test.each([
    ['ΙΚΧ-4821', 'IKX4821'],
    ['ικχ 4821', 'IKX-4821'],
    ['А123ВС77', 'A123BC77'],
    ['ВІ 1234 КМ', 'BI1234KM'],
    ['ΑΒΕ-1234', 'АВЕ1234'],
    ['京A·12345', '京Ａ１２３４５'],
    ['B\u2011XY\u2011123', 'BXY123'],
  ])('typed as %s and read as %s is one plate', (typed, read) => {
    expect(matchKey('plate', typed)).toBe(matchKey('plate', read));
    expect(platesMatch(typed, read) && platesMatch(read, typed)).toBe(true);
  });

  test.each([
    ['ΓΚΧ-4821', 'TKX4821'],
    ['Д123ВС', 'A123BC'],
    ['京A12345', '津A12345'],
    ['बा1234', 'ब1234'],
    ['ΙΚ-Χ4821', 'IKX-4821'],
  ])('%s is not %s', (first, second) => {
    expect(platesMatch(first, second)).toBe(false);
  });

  test.each(['3ขง571', '京A12345', '12가3456', 'ΙΚΧ-4821'])(
    '%s is saved in its own script',
    plate => {
      expect(problemWithValue('plate', plate)).toBeNull();
      expect(normaliseValue('plate', plate)).toBe(plate);
    },
  );

  test.each(['--', 'B', 'B_XY', '🚗123'])('%s is refused', plate => {
    expect(problemWithValue('plate', plate)).not.toBeNull();
  });
});

test.each([
  ['phone', '+49\u00a0171\u20115550101', '+491715550101'],
  ['rfid', '04\u2011A1\u2011B2', '04-A1-B2'],
  ['remote', '\ufeff7F3A', '7F3A'],
  ['plate', 'b\u2011xy\u200b 123', 'B-XY-123'],
  ['pin', '4821', '4821'],
  ['qr', 'ticket–17', 'ticket–17'],
] as const)('a pasted %s is saved clean', (method, text, clean) => {
  expect(problemWithValue(method, pasted(text))).toBeNull();
  expect(normaliseValue(method, pasted(text))).toBe(clean);
});

test('a tag of nothing but invisible marks is refused', () => {
  expect(problemWithValue('rfid', pasted('\u2011'))).not.toBeNull();
});
