import { EventEmitter } from 'node:events';
import { afterwards, type Change } from '../../database/change';
import type { Context } from '../../context';

/** These records were saved or deleted. The holiday calendar changes as a whole, with no ids. */
export interface AccessChange {
  subject: 'permissions' | 'profiles' | 'holidays' | 'blocks';
  ids: readonly string[];
}

/** Tells of every committed change to what reads are decided on. */
export class AccessChanges extends EventEmitter<{ changed: [AccessChange] }> {
  constructor(private readonly feed: Context['feed']) {
    super();
  }

  /** Goes last in its commit, so that listeners find the new state. */
  announce(subject: AccessChange['subject'], ids: readonly string[]): Change {
    return afterwards(() => {
      this.feed.publish({ type: 'changed', subject });
      this.emit('changed', { subject, ids });
    });
  }
}
