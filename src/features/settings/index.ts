import type { ScreenEntry } from '../../shared/types/navigation';
export const settingsScreens: ScreenEntry[] = [];
export const FirstSetUp = (_props: {
  barrierId?: string;
  groupId?: string;
}): null => null;
