import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';
import type { Barrier } from '../../domain/barrier';
import { CrashBoundary } from '../../src/app/CrashBoundary';
import '../../src/i18n';
import {
  applyMessages,
  clearSite,
  useBarrier,
  useBarrierIds,
} from '../../src/store/site';

afterEach(() => act(clearSite));

test('among 2,000 barriers, a change renders its own row and nothing else', () => {
  const barriers = Array.from(
    { length: 2000 },
    (_, index) =>
      ({ id: randomUUID(), name: `Gate ${index}`, state: 'closed' }) as Barrier,
  );
  const rendered: string[] = [];
  function Row({ id }: { id: string }) {
    const { name, state } = useBarrier(id)!;
    rendered.push(`${name} ${state}`);
    return null;
  }
  function List() {
    rendered.push('list');
    return useBarrierIds().map(id => <Row key={id} id={id} />);
  }
  const now = new Date().toISOString();
  applyMessages([{ type: 'snapshot', now, barriers, emergencies: [] }]);
  render(<List />);
  expect(rendered.slice(0, 4)).toEqual([
    'list',
    'Gate 0 closed',
    'Gate 1 closed',
    'Gate 2 closed',
  ]);

  rendered.length = 0;
  act(() =>
    applyMessages([
      { type: 'barrier', barrier: { ...barriers[7]!, state: 'fault' } },
      { type: 'barrier', barrier: { ...barriers[7]!, state: 'open' } },
    ]),
  );
  expect(rendered).toEqual(['Gate 7 open']);
});

test('a screen that crashes gives way to the crash screen, and Try again brings it back', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('No such pin');
    return <Text>The map</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(screen.getByText('No such pin')).toBeOnTheScreen();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('The map')).toBeOnTheScreen();
  logged.mockRestore();
});
