import type { Foundation } from '../../foundation';
import type { PrivacyNeeds } from './needs';
import { People } from './people';
import { Retention } from './retention';

export async function createPrivacy(
  foundation: Foundation,
  needs: PrivacyNeeds,
): Promise<{ retention: Retention; people: People; stop(): Promise<void> }> {
  const retention = new Retention(foundation, needs);
  retention.start();
  return {
    retention,
    people: new People(foundation, needs),
    stop: () => retention.stop(),
  };
}
