import type { Context } from '../../context';
import { DateGuard } from './dateGuard';
import type { PrivacyDeps } from './deps';
import { People } from './people';
import { Retention } from './retention';

export async function createPrivacy(
  context: Context,
  deps: PrivacyDeps,
): Promise<{ retention: Retention; people: People; stop(): Promise<void> }> {
  const retention = new Retention(
    context,
    deps,
    await DateGuard.load(context, deps),
  );
  retention.start();
  return {
    retention,
    people: new People(context, deps),
    stop: () => retention.stop(),
  };
}
