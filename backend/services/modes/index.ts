import type { Foundation } from '../../foundation';
import type { Activity } from '../history/activity';
import type { Site } from '../site';
import { logAutomaticChanges } from './automaticLog';

export async function createModes(
  foundation: Foundation,
  { site, activity }: { site: Site; activity: Activity },
): Promise<{ stop(): Promise<void> }> {
  return { stop: await logAutomaticChanges(foundation, site, activity) };
}
