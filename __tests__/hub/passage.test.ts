import { expect, test } from 'vitest';
import { Passage } from '../../hub/control/passage';

test('a turnstile that shuts behind one person does not end the grant of the next, who waits for a pulse', () => {
  const next = new Passage('ordinary', 'in', 5000);
  const isOverAt = (position: 'open' | 'closed') =>
    next.isOver(position, { clearFor: () => true } as any, false, {
      passed: () => false,
    } as any);
  expect([isOverAt('open'), isOverAt('closed')]).toEqual([false, false]);

  next.driven = true;
  expect(isOverAt('closed')).toBe(false);
  expect([isOverAt('open'), isOverAt('closed')]).toEqual([false, true]);
});
