import { MINUTE } from '../../../domain/time';
import type { Context } from '../../context';
import type { Principal } from '../../principal';
import type { Activity } from '../activity/activity';
import type { Backlog } from '../backlog';

/** An open list is fetched again as people come and go, and page by page. That is one look. */
const ONE_LOOK_MS = MINUTE;

/** Logs who has seen the names of those on site. A full disk delays the entry, and not the list. */
export class Looks {
  private readonly loggedAt = new Map<string, number>();

  constructor(
    private readonly context: Context,
    private readonly deps: { activity: Activity; backlog: Backlog },
  ) {}

  async record(
    principal: Principal,
    subject: 'on_site' | 'roll_call',
    subjectId?: string,
  ): Promise<void> {
    const now = this.context.clock.monotonic();
    for (const [look, at] of this.loggedAt)
      if (now - at >= ONE_LOOK_MS) this.loggedAt.delete(look);
    const look = `${principal.id} ${subjectId ?? subject}`;
    if (this.loggedAt.has(look)) return;
    this.loggedAt.set(look, now);
    await this.deps.backlog.storeIfRoom(
      this.deps.activity.exported(principal, subject, 'viewed', { subjectId }),
    );
  }
}
