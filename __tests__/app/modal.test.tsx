import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { Modal } from '../../src/shared/platform/Modal';

// Jest plays an iPhone.
const modals = (...names: string[]) => (
  <View>
    {names.map(name => (
      <Modal key={name}>
        <Text>{name}</Text>
      </Modal>
    ))}
  </View>
);
const shown = () => screen.queryAllByText(/./).map(text => text.props.children);
const settle = () => act(() => jest.runAllTimers());

jest.useFakeTimers();
beforeEach(() => jest.runAllTimers());

test('a question that replaces a sheet shows once the sheet has gone', () => {
  render(modals('What to lock'));
  expect(shown()).toEqual(['What to lock']);
  screen.rerender(modals('Lock Perimeter?'));
  expect(shown()).toEqual([]);
  settle();
  expect(shown()).toEqual(['Lock Perimeter?']);
});

test('sheets that open beside the menu wait for it, and one called off meanwhile never shows', () => {
  render(modals('Menu', 'Not confirmed', 'Perimeter'));
  screen.rerender(modals('Menu', 'Perimeter'));
  settle();
  expect(shown()).toEqual(['Menu']);
  screen.rerender(modals('Perimeter'));
  settle();
  expect(shown()).toEqual(['Perimeter']);
});

test('a question asked from within a sheet shows over it at once', () => {
  render(
    <Modal>
      <Text>Perimeter</Text>
      {modals('Release?')}
    </Modal>,
  );
  expect(shown()).toEqual(['Perimeter', 'Release?']);
});
