import type { Context } from '../../context';
import type { Activity } from '../activity/activity';
import type { Site } from '../site';
import { logAutomaticChanges } from '../activity/automaticLog';

export async function createModes(
  context: Context,
  { site, activity }: { site: Site; activity: Activity },
): Promise<{ stop(): Promise<void> }> {
  return { stop: await logAutomaticChanges(context, site, activity) };
}
