import { renderHook, waitFor } from '@testing-library/react-native';
import { useMarksInTurn } from '../../src/features/map/hooks/useMarksInTurn';
import type { Mark } from '../../src/features/map/utils/marks';

const marks = (from: number, count: number): Mark[] =>
  Array.from({ length: count }, (_, index) => ({
    key: `${from + index}`,
    members: [],
    label: null,
    x: 0,
    y: 0,
  }));

test('many new marks appear in turn, and those already drawn stay', async () => {
  const { result, rerender } = renderHook(useMarksInTurn, {
    initialProps: marks(0, 35),
  });
  expect(result.current).toEqual(marks(0, 10));
  await waitFor(() => expect(result.current).toEqual(marks(0, 35)));

  rerender(marks(20, 40));
  expect(result.current).toEqual(marks(20, 25));
  await waitFor(() => expect(result.current).toEqual(marks(20, 40)));
});
