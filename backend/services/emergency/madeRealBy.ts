import type { EmergencyRow } from '../../database/tables/site';
import type { Sender } from '../commands/commandRow';

/** A drill made real is the lock of whoever made it so. */
export function madeRealBy(
  drill: EmergencyRow,
  { id, name }: Sender,
): Partial<EmergencyRow> {
  return {
    drill: 0,
    userId: id,
    startedBy: name,
    drillStartedBy: id === drill.userId ? null : drill.startedBy,
  };
}
