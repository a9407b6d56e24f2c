import type { Check } from '../../../domain/access/checks';
import { keypadAt, KeypadLimit } from '../../../domain/access/keypadLimit';
import { MINUTE } from '../../../domain/time';
import { pinEntriesBetween } from '../../database/queries/movements';
import type { Context } from '../../context';

/** Counts the wrong PINs of the last two minutes again, so that a restart lifts no keypad's block. */
export async function restoreKeypadLimit({
  db,
  clock,
}: Context): Promise<KeypadLimit> {
  const limit = new KeypadLimit();
  const [now, monotonic] = [clock.now(), clock.monotonic()];
  for (const entry of await pinEntriesBetween(db, now - 2 * MINUTE, now)) {
    const checks = JSON.parse(entry.checks) as Check[];
    const passed = new Map(checks.map(each => [each.check, each.passed]));
    if (passed.get('attempts') && !passed.get('credential')) {
      const keypad = keypadAt(entry.barrierId, entry.direction);
      limit.countWrong(keypad, monotonic - (now - entry.at));
    }
  }
  return limit;
}
